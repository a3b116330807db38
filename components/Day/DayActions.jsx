import { useDiaryStore } from "../../contexts/StorageContext";
import { useOverlay } from "../../contexts/OverlayContext";
import useExclusiveAction from "../../hooks/common/useExclusiveAction";
import { goBack, openEditor } from "../../hooks/common/navigation";
import BottomActions from "../common/BottomActions";

const DELETE_DIALOG = {
  title: "Delete this day?",
  message: "Its line and drawing will be removed. This can't be undone.",
  actions: [{ label: "Delete day", value: "delete" }],
  cancelLabel: "Keep it"
};

const FAILURE_DIALOG = {
  title: "Couldn't delete this day",
  message: "It is still in your diary. Please try again."
};

export default function DayActions({ date }) {
  const diary = useDiaryStore();
  const { showDialog, showToast } = useOverlay();
  const runAction = useExclusiveAction();

  async function deleteDay() {
    if (!(await showDialog(DELETE_DIALOG))) return;
    await diary.deleteEntry(date);
    goBack();
    showToast("Day deleted");
  }

  return (
    <BottomActions
      buttons={[
        {
          label: "Delete",
          variant: "secondary",
          onPress: () => runAction(deleteDay, FAILURE_DIALOG)
        },
        { label: "Edit", onPress: () => openEditor({ edit: date }) }
      ]}
    />
  );
}
