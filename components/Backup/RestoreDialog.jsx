import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { countMergedDays, countUniqueDays } from "../../utils/backup/planMerge";
import ComparisonDialog from "./ComparisonDialog";

/**
 * Calls `onClose` with "merge", "replace" or null. `affectsCloudFile` means that the days that
 * Replace removes would also leave the cloud file, at the next backup.
 */
export default function RestoreDialog({ affectsCloudFile, ...props }) {
  const { t } = useLingui();
  const mergedCount = countMergedDays(props.plan);
  const lostCount = countUniqueDays(props.plan).local;
  const isLossless = lostCount === 0 && !props.plan.isLocalDamaged;

  function describeChoices() {
    if (isLossless) return t`No day on this phone will be lost.`;
    if (lostCount === 0) {
      return t`Replacing removes whatever can't be read on this phone. Keeping both gives you ${plural(mergedCount, { one: "# day", other: "# days" })}.`;
    }
    return affectsCloudFile
      ? t`Replacing loses ${plural(lostCount, { one: "# day", other: "# days" })} from this phone and its automatic backup. Keeping both gives you ${plural(mergedCount, { one: "# day", other: "# days" })}.`
      : t`Replacing loses ${plural(lostCount, { one: "# day", other: "# days" })} from this phone. Keeping both gives you ${plural(mergedCount, { one: "# day", other: "# days" })}.`;
  }

  const actions = isLossless
    ? [{ label: t`Restore my diary`, value: "replace" }]
    : [
        { label: t`Keep both`, value: "merge" },
        { label: t`Replace and restore`, value: "replace", isRisky: true }
      ];
  return (
    <ComparisonDialog
      title={t`Restore this backup?`}
      message={describeChoices()}
      actions={actions}
      {...props}
    />
  );
}
