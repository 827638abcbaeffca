import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { TranslatorContext } from "../assets/locales";
import { PaletteContext, size } from "../assets/theme";
import { useAppearance } from "../hooks/usePreferences";
import { dressSystem, revealApp } from "../platform/shell";

// First among its siblings, so that the page's language and colours are set before anything is measured.
function SystemDress({ theme, language, dark }) {
  useLayoutEffect(
    () => dressSystem({ theme, language, dark }),
    [theme, language, dark],
  );
  useEffect(() => revealApp(), []);
  return <StatusBar style={dark ? "light" : "dark"} />;
}

export function Appearance({ preferences, children }) {
  const { t, palette } = useAppearance(preferences);
  return (
    <TranslatorContext value={t}>
      <PaletteContext value={palette}>
        <SystemDress
          theme={preferences.theme}
          language={t.language}
          dark={palette.dark}
        />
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
