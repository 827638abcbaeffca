import { BackHandler } from "react-native";

export function onBackButton(goBack) {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    goBack();
    return true;
  });
  return () => subscription.remove();
}
