import { StyleSheet } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import ButtonRow from "./ButtonRow";

/** A screen's main buttons, at its bottom edge. */
export default function BottomActions({ buttons }) {
  return <ButtonRow buttons={buttons} style={styles.actions} />;
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 }
});
