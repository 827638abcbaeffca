import * as Linking from "expo-linking";

export const takeLaunchUrl = () => Linking.getInitialURL();

export function onUrl(listener) {
  const subscription = Linking.addEventListener("url", ({ url }) =>
    listener(url),
  );
  return () => subscription.remove();
}

export const openOutside = (url) => Linking.openURL(url);
