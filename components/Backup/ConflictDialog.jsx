import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { countLostBackupDays, countMergedDays } from "../../utils/backup/planMerge";
import ComparisonDialog from "./ComparisonDialog";

/** For a cloud file with days that the phone lacks. Calls `onClose` with "merge", "replace" or null. */
export default function ConflictDialog(props) {
  const { t } = useLingui();
  const { plan, omissions } = props;
  const mergedCount = countMergedDays(plan);
  const lostCount = countLostBackupDays(plan, omissions);

  return (
    <ComparisonDialog
      title={plan.isLocalDamaged ? t`Repair from the backup?` : t`A backup is already there`}
      message={t`Replacing loses ${plural(lostCount, { one: "# day", other: "# days" })} from the backup. Keeping both gives you ${plural(mergedCount, { one: "# day", other: "# days" })}.`}
      actions={[
        { label: t`Keep both`, value: "merge" },
        { label: t`Replace the backup`, value: "replace", isRisky: true }
      ]}
      {...props}
    />
  );
}
