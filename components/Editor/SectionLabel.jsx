import { memo } from "react";
import { StyleSheet } from "react-native";
import useSectionTitles from "../../hooks/editor/useSectionTitles";
import AppText from "../common/AppText";

function SectionLabel({ section }) {
  const title = useSectionTitles()[section];
  return (
    <AppText
      variant="handwritingSmall"
      color="textSecondary"
      role="heading"
      isCompact
      style={styles.label}
    >
      {title}
    </AppText>
  );
}

export default memo(SectionLabel);

const styles = StyleSheet.create({
  label: { paddingTop: 8, paddingBottom: 4 }
});
