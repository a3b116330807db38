import { StyleSheet, View } from "react-native";
import IconButton from "./IconButton";

/** Previous and next arrows around `children`. An arrow without a handler is disabled. */
export default function Stepper({ previousLabel, nextLabel, onPrevious, onNext, children }) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={previousLabel}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      {children}
      <IconButton icon="chevron-right" label={nextLabel} disabled={!onNext} onPress={onNext} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 4 }
});
