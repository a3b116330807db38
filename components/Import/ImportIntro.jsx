import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { getLibrarySketch, toLibraryId } from "../../utils/sketch/library";
import AppText from "../common/AppText";
import PencilSketch from "../Sketch/PencilSketch";

// Each drawing's slug and its size relative to the middle one.
const DRAWINGS = Object.entries({
  coffee: 0.45,
  bicycle: 0.62,
  suitcase: 1,
  cat: 0.62,
  cake: 0.45
});

export default function ImportIntro() {
  const { t } = useLingui();
  const { isCompact, isNarrow } = useSafeFrame();
  const size = isCompact || isNarrow ? 76 : 100;

  return (
    <View style={styles.intro}>
      <View style={styles.drawings}>
        {DRAWINGS.map(([slug, scale]) => (
          <PencilSketch
            key={slug}
            sketch={getLibrarySketch(toLibraryId(slug))}
            size={Math.round(size * scale)}
          />
        ))}
      </View>
      <AppText
        variant="handwritingTitle"
        role="heading"
        isCentered
      >{t`Bring your days with you`}</AppText>
      <AppText color="textSecondary" isCentered>
        {t`Every day keeps its words and gets a drawing. It all happens on this phone.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 6, paddingHorizontal: 8, paddingBottom: 6 },
  drawings: { flexDirection: "row", alignItems: "flex-end", justifyContent: "center", gap: 4 }
});
