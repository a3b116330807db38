import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import useSideSelection from "../../hooks/backup/useSideSelection";
import AppText from "../common/AppText";
import OverlayScreen from "../common/OverlayScreen";
import SegmentedControl from "../common/SegmentedControl";
import DifferenceRow from "./DifferenceRow";

/**
 * The dates of a merge `plan` that differ, side by side. `source` is "backup", which preselects the
 * later edit, or "import", which preselects the phone's day. Calls `onClose` with a Map from each
 * date to "local" or "incoming", or with null.
 */
export default function DifferencesScreen({ plan: { differences }, source, onClose }) {
  const { t, i18n } = useLingui();
  const isImport = source === "import";
  // An imported day's updatedAt is only the time of the import.
  const hasEditTimes = !isImport;
  const { sides, preset, selectPreset, selectSide } = useSideSelection(
    differences,
    isImport ? "local" : "later"
  );
  const newestFirst = useMemo(() => [...differences].reverse(), [differences]);
  const labels = useMemo(
    () => ({ local: t`This phone`, incoming: isImport ? t`Imported` : t`Backup` }),
    [t, isImport]
  );

  const dateCount = differences.length;
  const countSide = (side) => [...sides.values()].filter((other) => other === side).length;
  const [localCount, incomingCount] = ["local", "incoming"].map((side) =>
    i18n.number(countSide(side))
  );
  const caption = isImport
    ? t`Keeping ${localCount} from this phone and ${incomingCount} from the file`
    : t`Keeping ${localCount} from this phone and ${incomingCount} from the backup`;

  const header = (
    <View style={styles.header}>
      <AppText color="textSecondary" isCentered maxScale={MAX_COMPACT_FONT_SCALE}>
        {t`${plural(dateCount, { one: "# date has two versions.\nAll other days are kept.", other: "# dates have two versions.\nAll other days are kept." })}`}
      </AppText>
      {dateCount > 1 && (
        <SegmentedControl
          segments={[
            {
              value: "local",
              label: t({ message: "Phone", comment: "Keeps this phone's version of every date" })
            },
            ...(hasEditTimes ? [{ value: "later", label: t`Later edit` }] : []),
            { value: "incoming", label: labels.incoming }
          ]}
          selectedValue={preset}
          onChange={selectPreset}
        />
      )}
    </View>
  );

  return (
    <OverlayScreen
      title={t`Choose what to keep`}
      caption={caption}
      action={{ label: t`Keep selected`, icon: "check", onPress: () => onClose(sides) }}
      onDismiss={() => onClose(null)}
    >
      <FlatList
        data={newestFirst}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => (
          <DifferenceRow
            difference={item}
            labels={labels}
            showsEditTime={hasEditTimes}
            selectedSide={sides.get(item.date)}
            onSelect={selectSide}
          />
        )}
        ListHeaderComponent={header}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    </OverlayScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_PADDING },
  header: { gap: 12, paddingBottom: 14 }
});
