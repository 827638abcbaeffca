import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

// The navigator would give a covered screen no size, and a list whose rows have no height draws them all.
export const stackOptions = { presentation: "transparentModal" };

// This keeps its layout, and takes it out of painting and of the keyboard's reach.
function Coverable({ children }) {
  const covered = !useIsFocused();
  return (
    <View style={[styles.screen, covered && styles.covered]}>{children}</View>
  );
}

export const screenLayout = ({ children }) => <Coverable>{children}</Coverable>;

const styles = StyleSheet.create({
  screen: { flex: 1, contain: "strict" },
  covered: { visibility: "hidden" },
});
