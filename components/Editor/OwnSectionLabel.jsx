import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { TOUCH_TARGET_SIZE } from "../../constants/layout";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import SectionLabel from "./SectionLabel";
import { TILE_GAP } from "./Tile";

/** The title of "Yours", with the button that expands it from one row to all of the user's sketches. */
export default function OwnSectionLabel({ isEmpty, canExpand, isExpanded, onChangeExpanded }) {
  const { t } = useLingui();
  return (
    <>
      <View style={styles.row}>
        <SectionLabel section="own" />
        {canExpand && (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => onChangeExpanded(!isExpanded)}
            style={styles.button}
          >
            <AppText variant="label" color="primary" isCompact>
              {isExpanded ? t`Show fewer` : t`Show all`}
            </AppText>
          </Touchable>
        )}
      </View>
      {isEmpty && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {t`What you draw, and the words you sketch, can be used again from here.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-between" },
  button: {
    height: TOUCH_TARGET_SIZE,
    // Reaches into the gap above, so that this title is as high as the others.
    marginTop: -TILE_GAP,
    justifyContent: "flex-end",
    paddingLeft: 16,
    paddingRight: 4,
    paddingBottom: 6
  },
  hint: { paddingHorizontal: 3, paddingBottom: 12 }
});
