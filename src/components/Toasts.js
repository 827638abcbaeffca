import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { radius, size, space, themed } from "../assets/theme";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const ABOVE_BUTTONS = 140;

function Message({ text, action, hide }) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.toast}>
      <Text color="onStrip" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text bold color="stripAction">
            {action.title}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const LAYOUTS = {
  message: ({ isVisible, text1, props, hide }) =>
    isVisible && <Message text={text1} action={props.action} hide={hide} />,
};

export function Toasts() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={LAYOUTS}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + ABOVE_BUTTONS}
    />
  );
}

const useStyles = themed((palette) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "92%",
    minHeight: size.target,
    paddingHorizontal: space.gutter,
    gap: space.gutter,
    borderRadius: radius.track,
    backgroundColor: palette.strip,
    boxShadow: palette.floatShadow,
  },
  text: { flexShrink: 1, paddingVertical: space.small },
  action: {
    minHeight: size.target,
    minWidth: size.target,
    justifyContent: "center",
  },
}));
