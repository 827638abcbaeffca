import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { TranslatorContext } from "../assets/locales";
import { PaletteContext, size } from "../assets/theme";
import { useAppearance } from "../hooks/usePreferences";
import { dressSystem, revealApp } from "../platform/shell";

export function Appearance({ preferences, children }) {
  const { t, palette } = useAppearance(preferences);
  const { theme } = preferences;
  useEffect(
    () => dressSystem({ theme, language: t.language, dark: palette.dark }),
    [theme, t, palette],
  );
  useEffect(() => revealApp(), []);
  return (
    <TranslatorContext value={t}>
      <PaletteContext value={palette}>
        <StatusBar style={palette.dark ? "light" : "dark"} />
        <View style={[styles.window, { backgroundColor: palette.backdrop }]}>
          <View style={styles.app}>{children}</View>
        </View>
      </PaletteContext>
    </TranslatorContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: "center" },
  app: {
    flex: 1,
    width: "100%",
    overflow: "hidden",
    maxWidth: Platform.OS === "web" ? size.browserColumn : undefined,
  },
});
