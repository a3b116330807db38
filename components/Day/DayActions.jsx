import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { openPicture } from "../../hooks/common/navigation";
import useDeleteDay from "../../hooks/day/useDeleteDay";
import IconButton from "../common/IconButton";

export default function DayActions({ date }) {
  const { t } = useLingui();
  const deleteDay = useDeleteDay(date);
  return (
    <View style={styles.row}>
      <IconButton icon="trash-2" label={t`Delete`} onPress={deleteDay} />
      <IconButton icon="share" label={t`Share this day`} onPress={() => openPicture(date)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" }
});
