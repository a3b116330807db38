import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { goBack } from "../common/navigation";
import useExclusiveAction from "../common/useExclusiveAction";

const DENIED_DIALOG = {
  title: "No access to your photos",
  message: "Allow Pencilday to add photos in your phone's settings, or share the picture instead.",
  actions: [
    { label: "Share instead", value: "share" },
    { label: "Open phone settings", value: "settings" }
  ]
};

const FAILURE_DIALOG = {
  title: "Couldn't make the picture",
  message: "Check that your phone has free space and try again."
};

/** Exports the view in `pictureRef` as a PNG. */
export default function usePictureExport(pictureRef) {
  const { images, haptics, systemSettings } = useServices();
  const { showDialog, showToast } = useOverlay();
  const runAction = useExclusiveAction();

  function exportPicture(deliverImage) {
    return runAction(async () => {
      const uri = await images.capture(pictureRef);
      try {
        await deliverImage(uri);
      } finally {
        images.release(uri);
      }
    }, FAILURE_DIALOG);
  }

  async function saveImage(uri) {
    if ((await images.saveToPhotos(uri)) === "saved") {
      haptics.playSuccess();
      showToast("Saved to your photos");
      goBack();
      return;
    }
    const choice = await showDialog(DENIED_DIALOG);
    if (choice === "share") await images.share(uri);
    if (choice === "settings") await systemSettings.open();
  }

  return {
    saveToPhotos: () => exportPicture(saveImage),
    share: () => exportPicture((uri) => images.share(uri))
  };
}
