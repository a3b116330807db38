import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { APP_NAMES } from "../../constants/importFormats";
import { getLibrarySketch, toLibraryId } from "../../utils/sketch/library";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import SettingsSection from "../Settings/SettingsSection";
import PencilSketch from "../Sketch/PencilSketch";

/** The apps that can be imported, and which of their exports to choose. A row calls `onChoose`. */
export default function SourceList({ onChoose }) {
  const { t } = useLingui();
  const sources = [
    { slug: "smile", name: APP_NAMES["daylio-csv"], hint: t`Its CSV export, or a .daylio backup` },
    { slug: "book", name: APP_NAMES["day-one"], hint: t`Its JSON export, zipped or not` },
    { slug: "map", name: APP_NAMES.journey, hint: t`Its ZIP export` },
    { slug: "painting", name: t`Pixy, Pixels or Joodle`, hint: t`Its JSON export or backup` },
    { slug: "checklist", name: t`Any spreadsheet`, hint: t`Dates and text, saved as CSV` }
  ];

  return (
    <SettingsSection title={t`Which file?`}>
      {sources.map(({ slug, name, hint }) => (
        <Touchable
          key={slug}
          accessibilityHint={t`Choose a file`}
          onPress={onChoose}
          style={styles.row}
        >
          <PencilSketch sketch={getLibrarySketch(toLibraryId(slug))} size={40} />
          <View style={styles.texts}>
            <AppText>{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {hint}
            </AppText>
          </View>
        </Touchable>
      ))}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10
  },
  texts: { flex: 1 }
});
