import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Modal, Platform, Pressable, View } from "react-native";
import { size, themed } from "../assets/theme";
import { KeyboardAvoidingView } from "../platform/keyboard";
import { DOUBLE_TAP_TIME } from "./doubleTap";

// The second half of a double tap on whatever opened the overlay lands here, and must not close it.
function Scrim({ onPress }) {
  const styles = useStyles();
  const [shownAt] = useState(Date.now);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      style={styles.scrim}
      onPress={() => Date.now() - shownAt > DOUBLE_TAP_TIME && onPress()}
    />
  );
}

// iOS cannot present a picker or another modal until this one has gone, and `onGone` says when it has.
export function Overlay({ visible, label, onClose, onGone, style, children }) {
  const styles = useStyles();
  const wasVisible = useRef(false);
  const reportGone = useEffectEvent(() => Platform.OS !== "ios" && onGone?.());

  useEffect(() => {
    if (wasVisible.current && !visible) reportGone();
    wasVisible.current = visible;
  }, [visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      animationType={Platform.OS === "web" ? "none" : "fade"}
      onRequestClose={onClose}
      onDismiss={Platform.OS === "ios" ? onGone : undefined}
    >
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View style={[styles.content, style]}>{children}</View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((palette) => ({
  scrim: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: palette.scrim,
  },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: size.browserColumn,
    alignSelf: "center",
    pointerEvents: "box-none",
  },
  content: { flex: 1, pointerEvents: "box-none" },
}));
