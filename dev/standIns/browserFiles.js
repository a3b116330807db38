import { captureRef } from "react-native-view-shot";

function downloadUrl(url, fileName) {
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
}

/** The photo library and the share sheet both become a download. */
export function createBrowserImages({ isDenied }) {
  return {
    capture: (viewRef) => captureRef(viewRef.current, { format: "png", result: "data-uri" }),
    share: async (uri) => downloadUrl(uri, "Pencilday.png"),
    release: () => {},

    async saveToPhotos(uri) {
      if (isDenied) return "denied";
      downloadUrl(uri, "Pencilday.png");
      return "saved";
    }
  };
}

export const browserBackupFiles = {
  share: async (text) =>
    downloadUrl(URL.createObjectURL(new Blob([text])), "Pencilday backup.json"),
  clearTemporaryFiles: async () => {},

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.addEventListener("change", () => resolve(input.files[0].text()));
      input.addEventListener("cancel", () => resolve(null));
      input.click();
    })
};
