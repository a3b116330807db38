import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { countMergedDays, countUniqueDays } from "../../utils/backup/planMerge";
import ComparisonDialog from "./ComparisonDialog";

/** Calls `onClose` with "merge", "replace" or null. */
export default function RestoreDialog(props) {
  const { t } = useLingui();
  const { plan } = props;
  const mergedCount = countMergedDays(plan);
  const lostCount = countUniqueDays(plan).local;

  if (lostCount === 0 && !plan.isLocalDamaged) {
    return (
      <ComparisonDialog
        title={t`Restore this backup?`}
        message={t`No day on this phone will be lost.`}
        actions={[{ label: t`Restore my diary`, value: "replace" }]}
        {...props}
      />
    );
  }
  return (
    <ComparisonDialog
      title={t`Restore this backup?`}
      message={
        lostCount > 0
          ? t`Keeping both gives you ${plural(mergedCount, { one: "# day", other: "# days" })}. Replacing loses ${plural(lostCount, { one: "# day", other: "# days" })} from this phone.`
          : t`Keeping both gives you ${plural(mergedCount, { one: "# day", other: "# days" })}. Replacing also removes whatever can't be read on this phone.`
      }
      actions={[
        { label: t`Keep both`, value: "merge" },
        { label: t`Replace and restore`, value: "replace", isRisky: true }
      ]}
      {...props}
    />
  );
}
