import { StyleSheet, View } from "react-native";
import { size } from "../../assets/theme";
import { Icon } from "../Icon";
import { Tappable } from "../Tappable";

// Ionicons has no folder with a plus, so one is laid on the other.
export const NewFolderButton = (props) => (
  <Tappable {...props} style={styles.button}>
    <Icon name="folder-outline" size={26} color="text" />
    <View style={styles.plus}>
      <Icon name="add" size={12} color="text" />
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
  plus: { position: "absolute", top: 19, left: 16 },
});
