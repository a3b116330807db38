import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useQueryClient } from "@tanstack/react-query";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { useRecoveryCopy } from "../../contexts/StorageContext";
import useExclusiveAction from "../common/useExclusiveAction";
import { RECOVERY_OFFER_KEY } from "../diary/queryKeys";

/** The two answers to an offer of the recovery copy. Each reports its own failure. */
export default function useRecoveryActions() {
  const { t } = useLingui();
  const { haptics } = useServices();
  const { runWithProgress, showDialog, showToast } = useOverlay();
  const recoveryCopy = useRecoveryCopy();
  const queryClient = useQueryClient();
  const runAction = useExclusiveAction();

  async function recoverDays() {
    const dayCount = await runWithProgress(t`Recovering your days`, (onProgress) =>
      recoveryCopy.recoverDays({ onProgress })
    );
    haptics.playSuccess();
    showToast(t`${plural(dayCount, { one: "# day recovered", other: "# days recovered" })}`);
  }

  async function discardDays(dayCount) {
    const isConfirmed = await showDialog({
      title:
        dayCount > 0
          ? t`${plural(dayCount, { one: "Lose # day for good?", other: "Lose # days for good?" })}`
          : t`Carry on without the missing days?`,
      message: t`The recovery copy will be replaced by the diary as it is now.`,
      actions: [{ label: t`Carry on without them`, value: true, isRisky: true }]
    });
    if (!isConfirmed) return;
    await recoveryCopy.discardLostDays();
    await queryClient.resetQueries({ queryKey: RECOVERY_OFFER_KEY });
  }

  const failureDialog = {
    title: t`That didn't work`,
    message: t`Check that your phone has free space and try again.`
  };
  return {
    recoverDays: () => runAction(recoverDays, failureDialog),
    /** `dayCount` is the number of days on offer, or 0 if the copy lacks them too. */
    discardDays: (dayCount) => runAction(() => discardDays(dayCount), failureDialog)
  };
}
