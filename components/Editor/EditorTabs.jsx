import { useLingui } from "@lingui/react/macro";
import { memo } from "react";
import SegmentedControl from "../common/SegmentedControl";

function EditorTabs({ tab, onChange }) {
  const { t } = useLingui();
  return (
    <SegmentedControl
      segments={[
        { value: "library", label: t`Library` },
        { value: "word", label: t`Word` },
        { value: "draw", label: t`Draw` }
      ]}
      selectedValue={tab}
      onChange={onChange}
    />
  );
}

export default memo(EditorTabs);
