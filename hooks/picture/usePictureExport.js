import { useLingui } from "@lingui/react/macro";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import useCloseScreen from "../common/useCloseScreen";
import useExclusiveAction from "../common/useExclusiveAction";

/** Exports the view in `pictureRef` as a PNG. */
export default function usePictureExport(pictureRef) {
  const { t } = useLingui();
  const { images, haptics, systemSettings } = useServices();
  const { showDialog, showToast } = useOverlay();
  const closeScreen = useCloseScreen();
  const runAction = useExclusiveAction();

  function exportPicture(deliverImage) {
    return runAction(
      async () => {
        const uri = await images.capture(pictureRef);
        try {
          await deliverImage(uri);
        } finally {
          images.release(uri);
        }
      },
      {
        title: t`Couldn't make the picture`,
        message: t`Check that your phone has free space and try again.`
      }
    );
  }

  async function saveImage(uri) {
    if ((await images.saveToPhotos(uri)) === "saved") {
      haptics.playSuccess();
      showToast(t`Saved to your photos`);
      closeScreen();
      return;
    }
    const choice = await showDialog({
      title: t`No access to your photos`,
      message: t`Allow Pencilday to add photos in your phone's settings, or share the picture instead.`,
      actions: [
        { label: t`Share instead`, value: "share" },
        { label: t`Open phone settings`, value: "settings" }
      ]
    });
    if (choice === "share") await images.share(uri);
    if (choice === "settings") await systemSettings.open();
  }

  return {
    saveToPhotos: () => exportPicture(saveImage),
    share: () => exportPicture((uri) => images.share(uri))
  };
}
