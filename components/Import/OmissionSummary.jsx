import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import SettingsSection from "../Settings/SettingsSection";

const ICONS = {
  unreadable: "help-circle",
  file: "file",
  drawing: "edit-2",
  future: "clock",
  blank: "circle",
  media: "image"
};

/** What an import leaves out. `omissions` has a count for each key of ICONS. */
export default function OmissionSummary({ omissions }) {
  const { t } = useLingui();
  const kinds = Object.keys(ICONS).filter((kind) => omissions[kind] > 0);
  if (kinds.length === 0) return null;

  const describeOmission = (kind, count) =>
    ({
      unreadable: t`${plural(count, { one: "# entry that is damaged or has no readable date", other: "# entries that are damaged or have no readable date" })}`,
      file: t`${plural(count, { one: "# file in the archive that is damaged or of another kind", other: "# files in the archive that are damaged or of another kind" })}`,
      drawing: t`${plural(count, { one: "# extra or damaged drawing", other: "# extra or damaged drawings" })}`,
      future: t`${plural(count, { one: "# entry dated in the future", other: "# entries dated in the future" })}`,
      blank: t`${plural(count, { one: "# entry without words or a mood", other: "# entries without words or a mood" })}`,
      media: t`${plural(count, { one: "# photo or other attachment", other: "# photos or other attachments" })}`
    })[kind];

  return (
    <SettingsSection title={t`Left out`}>
      {kinds.map((kind) => (
        <View key={kind} accessible style={styles.row}>
          <Icon name={ICONS[kind]} size={18} />
          <AppText variant="caption" style={styles.text}>
            {describeOmission(kind, omissions[kind])}
          </AppText>
        </View>
      ))}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 11
  },
  text: { flex: 1 }
});
