import { StyleSheet, View } from "react-native";
import RestoreLink from "../Backup/RestoreLink";
import ImportLink from "../Import/ImportLink";

/** The links of the empty Month, for a user who already has a diary elsewhere. */
export default function ExistingDiaryLinks() {
  return (
    <View style={styles.row}>
      <RestoreLink />
      <ImportLink />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", paddingHorizontal: 8 }
});
