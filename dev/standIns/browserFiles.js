import { captureRef } from "react-native-view-shot";

export function downloadUrl(url, fileName) {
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

const toReadableFile = (file) => ({
  name: file.name,
  size: file.size,
  readBytes: async (offset, length) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  close() {}
});

export const browserBackupFiles = {
  share: async (chunks, { name, mimeType }) =>
    downloadUrl(URL.createObjectURL(new Blob(chunks, { type: mimeType })), name),
  clearTemporaryFiles: async () => {},

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.addEventListener("change", () => resolve(toReadableFile(input.files[0])));
      input.addEventListener("cancel", () => resolve(null));
      input.click();
    })
};
