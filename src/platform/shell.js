import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { Appearance, Platform } from "react-native";

SplashScreen.preventAutoHideAsync();

// The fonts are embedded at build time: iOS knows them by PostScript name, Android by file name.
const fontFamilies = Platform.select({
  ios: { regular: "BIZUDPGothic-Regular", bold: "BIZUDPGothic-Bold" },
  default: { regular: "BIZUDPGothic_400Regular", bold: "BIZUDPGothic_700Bold" },
});

export const fonts = {
  regular: { fontFamily: fontFamilies.regular },
  bold: { fontFamily: fontFamilies.bold },
  icons: { fontFamily: "Ionicons" },
};

export const deviceLanguages = () =>
  getLocales().map(({ languageCode }) => languageCode);

export const revealApp = () => SplashScreen.hide();

export const dressSystem = ({ theme }) =>
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);

export const claimStorage = async () => {};
