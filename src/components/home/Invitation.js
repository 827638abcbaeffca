import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { Card, Divider } from "../Card";
import { Row } from "../Row";
import { Text } from "../Text";
import { Tile } from "../Tile";

export function Invitation({ onNewTask, onNewEvent }) {
  const t = useT();
  const offer = (kind) => ({
    title: t(`home.invitation.${kind}.title`),
    subtitle: t(`home.invitation.${kind}.message`),
  });
  return (
    <Card>
      <View style={styles.words}>
        <Tile round size={56} icon="cafe-outline" />
        <Text type="header" role="heading" aria-level={2} center>
          {t("home.invitation.title")}
        </Text>
      </View>
      <Divider inset={false} />
      <Row
        chevron
        {...offer("task")}
        leading={<Tile icon="checkbox-outline" tone="success" />}
        onPress={onNewTask}
      />
      <Divider />
      <Row
        chevron
        {...offer("event")}
        leading={<Tile icon="calendar-outline" tone="blue" />}
        onPress={onNewEvent}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { alignItems: "center", gap: space.small, padding: space.section },
});
