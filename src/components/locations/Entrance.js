import { Image, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useT } from "../../assets/locales";
import { LARGEST_BAR_TEXT, size, space, themed } from "../../assets/theme";
import { KeyboardAwareScrollView } from "../../platform/keyboard";
import { Text } from "../Text";

const BUTTON_BELOW_FIELD = 110;

export function Entrance({ title, subtitle, children }) {
  const styles = useStyles();
  const t = useT();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={BUTTON_BELOW_FIELD}
      keyboardShouldPersistTaps="handled"
      style={styles.page}
      contentContainerStyle={[
        styles.content,
        {
          paddingTop: insets.top + 64,
          paddingBottom: insets.bottom + space.large,
        },
      ]}
    >
      <View style={styles.brand}>
        <Image
          aria-hidden
          source={require("../../assets/images/mark.png")}
          style={styles.mark}
        />
        <Text
          type={title ? "large" : "display"}
          center
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={LARGEST_BAR_TEXT}
        >
          {title ?? t("common.appName")}
        </Text>
        <Text color="secondary" center maxFontSizeMultiplier={LARGEST_BAR_TEXT}>
          {subtitle}
        </Text>
      </View>
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = themed((palette) => ({
  page: { flex: 1, backgroundColor: palette.card },
  content: {
    width: "100%",
    maxWidth: size.browserColumn,
    alignSelf: "center",
    paddingHorizontal: 24,
    gap: space.gutter,
  },
  brand: { alignItems: "center", gap: space.tiny, marginBottom: space.gutter },
  mark: { width: 76, height: 76, marginBottom: space.medium },
}));
