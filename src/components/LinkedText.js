import { StyleSheet } from "react-native";
import { splitLinks } from "../helpers/links";
import { Text } from "./Text";

// A user's text, whose web addresses can be tapped.
export function LinkedText({
  text,
  onLink,
  onLinkLongPress,
  selectable,
  style,
  ...look
}) {
  return (
    <Text {...look} {...{ selectable, style }}>
      {splitLinks(text).map((part, index) =>
        part.isLink ? (
          <Text
            key={index}
            {...look}
            role="link"
            onPress={() => onLink(part.text)}
            onLongPress={onLinkLongPress}
            style={styles.link}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
