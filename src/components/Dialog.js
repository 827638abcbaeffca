import { ScrollView, View } from "react-native";
import { useT } from "../assets/locales";
import { radius, space, textScale, themed } from "../assets/theme";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Text } from "./Text";
import { Tile } from "./Tile";

const NARROWEST_BUTTON = 110;

export function Dialog({
  visible,
  title,
  message,
  icon,
  danger,
  action,
  cancel,
  busy,
  onConfirm,
  onClose,
  onGone,
  children,
}) {
  const styles = useStyles();
  const t = useT();
  const button = [styles.button, { flexBasis: NARROWEST_BUTTON * textScale() }];
  return (
    <Overlay
      {...{ visible, onClose, onGone }}
      label={title}
      style={styles.centre}
    >
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.words}>
          <Tile
            round
            size={56}
            tone={danger ? "danger" : "soft"}
            icon={
              icon ?? (danger ? "alert-circle-outline" : "help-circle-outline")
            }
          />
          <Text type="header" center role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? (
            <Text center color="secondary">
              {message}
            </Text>
          ) : null}
        </View>
        {children}
        <View style={styles.buttons}>
          <Button
            kind="secondary"
            title={cancel ?? t("common.cancel")}
            onPress={onClose}
            style={button}
          />
          <Button
            kind={danger ? "danger" : "primary"}
            title={action ?? t("common.confirm")}
            busy={busy}
            onPress={onConfirm}
            style={button}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themed((palette) => ({
  centre: {
    justifyContent: "center",
    paddingHorizontal: space.section,
    paddingVertical: space.large,
  },
  dialog: {
    flexGrow: 0,
    borderRadius: radius.dialog,
    backgroundColor: palette.card,
  },
  content: { padding: space.section, gap: space.gutter },
  words: { alignItems: "center", gap: space.small },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.small },
}));
