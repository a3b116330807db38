import { StyleSheet, View } from "react-native";
import Button from "./Button";

/** Buttons side by side, each given by its props. They stack when large text needs the width. */
export default function ButtonRow({ buttons, style }) {
  return (
    <View style={[styles.row, style]}>
      {buttons.map((button) => (
        <Button key={button.label} style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  button: { flexGrow: 1, flexShrink: 1, minWidth: "36%" }
});
