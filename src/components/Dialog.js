import { useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import { useT } from "../assets/locales";
import { radius, space, themed } from "../assets/theme";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Text } from "./Text";
import { SendingContext } from "./TextField";
import { Tile } from "./Tile";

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
  const scroller = useRef(null);
  const confirmed = useRef(false);

  useEffect(() => void (confirmed.current = false), [visible]);

  // What stops a confirmation is said at the end, which may be out of sight.
  const showEnd = () => confirmed.current && scroller.current?.scrollToEnd();
  function confirm() {
    confirmed.current = true;
    showEnd();
    onConfirm();
  }

  return (
    <Overlay
      {...{ visible, onClose, onGone }}
      label={title}
      style={styles.centre}
    >
      <View style={styles.dialog}>
        <ScrollView
          ref={scroller}
          tabIndex={0}
          onContentSizeChange={showEnd}
          style={styles.scroller}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <View style={styles.words}>
            <Tile
              round
              size={56}
              tone={danger ? "danger" : "soft"}
              icon={
                icon ??
                (danger ? "alert-circle-outline" : "help-circle-outline")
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
          <SendingContext value={Boolean(busy)}>{children}</SendingContext>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            inBar
            firstTapOnly
            kind="secondary"
            title={cancel ?? t("common.cancel")}
            onPress={onClose}
            style={styles.button}
          />
          <Button
            inBar
            firstTapOnly
            kind={danger ? "danger" : "primary"}
            title={action ?? t("common.confirm")}
            busy={busy}
            onPress={confirm}
            style={styles.button}
          />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themed((palette) => ({
  centre: {
    justifyContent: "center",
    paddingHorizontal: space.section,
    paddingVertical: space.large,
  },
  scroller: { flexGrow: 0 },
  dialog: {
    flexShrink: 1,
    overflow: "hidden",
    borderRadius: radius.dialog,
    backgroundColor: palette.card,
  },
  content: {
    padding: space.section,
    paddingBottom: space.small,
    gap: space.gutter,
  },
  words: { alignItems: "center", gap: space.small },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.small,
    padding: space.section,
    paddingTop: space.small,
  },
  button: {
    flexGrow: 1,
    minWidth: "48%",
    maxWidth: "100%",
    paddingHorizontal: space.small,
  },
}));
