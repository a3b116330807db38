import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { countBytes } from "../utils/text/countBytes";
import { clearTemporaryFiles, prepareTemporaryFile } from "./temporaryFiles";

// Android's WebView loads the HTML as a Base64 data URL, and drops one of over 20 MiB without an
// error (kMaxLengthOfDataURLString in Chromium).
const MAX_ANDROID_HTML_BYTES = 15_500_000;
// On Android the receiving app can read the file after the share sheet has closed.
const ANDROID_DELETION_DELAY_MS = 10 * 60 * 1000;

let deletionTimer;

function deleteFile(file) {
  if (file.exists) file.delete();
}

export const printing = {
  /** Resolves to the bytes of a bundled font. */
  async readFont(source) {
    const { localUri } = await Asset.fromModule(source).downloadAsync();
    return new File(localUri).bytes();
  },

  /** Resolves to the URI of a PDF, for sharePdf or deletePdf. The paper size is in points. */
  async createPdf(html, { width, height }) {
    if (Platform.OS === "android" && countBytes(html) > MAX_ANDROID_HTML_BYTES) {
      const error = new Error(`html exceeds ${MAX_ANDROID_HTML_BYTES} bytes`);
      throw Object.assign(error, { code: "tooLarge" });
    }
    // Without textZoom, Android's WebView applies the system's text size to the pages.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    // iOS resolves with an exception object if it gets no data.
    if (!uri) throw new Error("printToFileAsync returned no uri");
    return uri;
  },

  /** Shares the PDF as `fileName`, and then deletes it. */
  async sharePdf(uri, fileName) {
    const file = new File(uri);
    clearTimeout(deletionTimer);
    try {
      await clearTemporaryFiles();
      await file.move(prepareTemporaryFile(fileName));
      await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
    } catch (error) {
      deleteFile(file);
      throw error;
    }
    if (Platform.OS === "android") {
      deletionTimer = setTimeout(() => deleteFile(file), ANDROID_DELETION_DELAY_MS);
    } else {
      deleteFile(file);
    }
  },

  deletePdf: (uri) => deleteFile(new File(uri))
};
