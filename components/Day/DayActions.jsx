import { useLingui } from "@lingui/react/macro";
import { useOverlay } from "../../contexts/OverlayContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import { goBack, openEditor } from "../../hooks/common/navigation";
import useExclusiveAction from "../../hooks/common/useExclusiveAction";
import BottomActions from "../common/BottomActions";

export default function DayActions({ date }) {
  const { t } = useLingui();
  const diary = useDiaryStore();
  const { showDialog, showToast } = useOverlay();
  const runAction = useExclusiveAction();

  async function deleteDay() {
    const isConfirmed = await showDialog({
      title: t`Delete this day?`,
      message: t`Its line and drawing will be removed. This can't be undone.`,
      actions: [{ label: t`Delete day`, value: "delete" }],
      cancelLabel: t`Keep it`
    });
    if (!isConfirmed) return;
    await diary.deleteEntry(date);
    goBack();
    showToast(t`Day deleted`);
  }

  return (
    <BottomActions
      buttons={[
        {
          label: t`Delete`,
          variant: "secondary",
          onPress: () =>
            runAction(deleteDay, {
              title: t`Couldn't delete this day`,
              message: t`It is still in your diary. Please try again.`
            })
        },
        { label: t`Edit`, onPress: () => openEditor({ edit: date }) }
      ]}
    />
  );
}
