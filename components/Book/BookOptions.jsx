import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { MAX_LABEL_LENGTH } from "../../constants/limits";
import Card from "../common/Card";
import SegmentedControl from "../common/SegmentedControl";
import LimitedTextField from "../Editor/LimitedTextField";
import SettingsRow from "../Settings/SettingsRow";

/** `onChange` receives the changed part of `options`. */
export default function BookOptions({ options, hasNotes, showsOnlyTitle, onChange }) {
  const { t } = useLingui();
  return (
    <View style={styles.options}>
      <LimitedTextField
        label={t`Cover title (optional)`}
        autoCapitalize="sentences"
        value={options.title}
        maxLength={MAX_LABEL_LENGTH}
        onChangeText={(title) => onChange({ title })}
      />
      {!showsOnlyTitle && (
        <SegmentedControl
          segments={[
            { value: "a5", label: t({ message: "A5", context: "paper size" }) },
            { value: "a4", label: t({ message: "A4", context: "paper size" }) },
            { value: "letter", label: t({ message: "US Letter", context: "paper size" }) }
          ]}
          selectedValue={options.paper}
          onChange={(paper) => onChange({ paper })}
        />
      )}
      {!showsOnlyTitle && hasNotes && (
        <Card radius="small">
          <SettingsRow
            icon="align-left"
            label={t`Include notes`}
            isOn={options.includesNotes}
            onPress={() => onChange({ includesNotes: !options.includesNotes })}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 10, paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 }
});
