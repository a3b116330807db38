import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { countLostBackupDays } from "../../utils/backup/planMerge";
import ComparisonDialog from "./ComparisonDialog";

/** The last question before days leave the cloud file. Calls `onClose` with true or null. */
export default function OverwriteDialog(props) {
  const { t } = useLingui();
  const lostDayCount = countLostBackupDays(props.plan, props.omissions);

  return (
    <ComparisonDialog
      title={t`${plural(lostDayCount, { one: "Lose # day for good?", other: "Lose # days for good?" })}`}
      message={t`The backup will hold only what is on this phone. This can't be undone.`}
      actions={[{ label: t`Replace it anyway`, value: true, isRisky: true }]}
      {...props}
    />
  );
}
