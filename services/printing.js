import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { clearTemporaryFiles, prepareTemporaryFile } from "./temporaryFiles";

export const printing = {
  /** Resolves to the file of a bundled font in Base64. */
  async readFont(source) {
    const { localUri } = await Asset.fromModule(source).downloadAsync();
    return new File(localUri).base64();
  },

  /** Resolves to the URI of a PDF, for sharePdf or deletePdf. The paper size is in points. */
  async createPdf(html, { width, height }) {
    // Without textZoom, Android's WebView applies the system's text size to the pages.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    // iOS resolves with an exception object if it gets no data.
    if (!uri) throw new Error("printToFileAsync returned no uri");
    return uri;
  },

  /** Shares the PDF as `fileName`. On Android it then stays among the temporary files. */
  async sharePdf(uri, fileName) {
    const file = new File(uri);
    let isInUse = false;
    try {
      await clearTemporaryFiles();
      await file.move(prepareTemporaryFile(fileName));
      await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
      isInUse = Platform.OS === "android";
    } finally {
      if (!isInUse && file.exists) file.delete();
    }
  },

  deletePdf: (uri) => new File(uri).delete()
};
