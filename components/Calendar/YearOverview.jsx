import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useVisibleMonth } from "../../contexts/VisibleMonthContext";
import { openPicture } from "../../hooks/common/navigation";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { useYearQuery } from "../../hooks/diary/diaryQueries";
import Button from "../common/Button";
import IconButton from "../common/IconButton";
import ReadErrorView from "../common/ReadErrorView";
import SegmentedControl from "../common/SegmentedControl";
import DamageNotice from "./DamageNotice";
import YearPage from "./YearPage";

export default function YearOverview({ year }) {
  const { t } = useLingui();
  const { showMonth } = useVisibleMonth();
  const { isCompact } = useSafeFrame();
  const { data, error, refetch } = useYearQuery(year);
  const [selectedMode, setSelectedMode] = useState("drawings");
  const days = data ? [...data.daysByDate.values()] : [];
  const hasMoods = days.some(({ entry }) => entry.mood);
  const mode = hasMoods ? selectedMode : "drawings";
  // A short screen has room for one row of controls.
  const sharesControlRow = isCompact && hasMoods;
  const saveProps = {
    icon: "download",
    label: t`Save image`,
    onPress: () => openPicture(year, { mode })
  };

  function openMonth(month) {
    showMonth(month);
    router.dismissTo("/");
  }

  const modeControl = (
    <SegmentedControl
      segments={[
        { value: "drawings", label: t`Drawings` },
        { value: "feelings", label: t`Feelings` }
      ]}
      selectedValue={mode}
      onChange={setSelectedMode}
      style={styles.modeControl}
    />
  );

  if (error) return <ReadErrorView onRetry={refetch} />;
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.overview}>
        {hasMoods && !sharesControlRow && modeControl}
        {data?.isDamaged && <DamageNotice scope="year" style={styles.notice} />}
        <YearPage
          key={year}
          year={year}
          daysByDate={data?.daysByDate}
          mode={mode}
          onMonthPress={openMonth}
        />
      </ScrollView>
      {sharesControlRow && (
        <View style={styles.controlRow}>
          {modeControl}
          <IconButton {...saveProps} />
        </View>
      )}
      {days.length > 0 && !sharesControlRow && (
        <Button {...saveProps} variant="secondary" isCompact style={styles.saveButton} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overview: { flexGrow: 1, gap: 10, paddingTop: 2, paddingBottom: 10 },
  modeControl: { width: 240, alignSelf: "center" },
  notice: { marginHorizontal: 8 },
  controlRow: {
    flexDirection: "row",
    justifyContent: "center",
    gap: 8,
    marginTop: 4,
    marginBottom: 8
  },
  saveButton: { alignSelf: "center", marginBottom: 8, paddingHorizontal: 24 }
});
