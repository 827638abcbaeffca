import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../assets/theme";

// Equal buttons side by side, which stack when large text leaves no room.
export const ButtonPair = ({ children }) => (
  <View style={styles.pair}>
    {Children.toArray(children).map((button) => (
      <View key={button.key} style={styles.half}>
        {button}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
  half: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
