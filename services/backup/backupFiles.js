import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { openFile, writeChunks } from "../files/localFiles";
import { clearTemporaryFiles, prepareTemporaryFile } from "../temporaryFiles";

export const backupFiles = {
  /**
   * Shares the strings in `chunks` as one file. Resolves when the share sheet
   * closes. The platforms do not report whether it was cancelled.
   */
  async share(chunks, { name, mimeType, UTI }) {
    const file = prepareTemporaryFile(name);
    writeChunks(file, chunks);
    await shareAsync(file.uri, { mimeType, UTI });
  },

  /** Resolves to the ReadableFile that the user picks, or to null if the picker is cancelled. */
  async pick() {
    const { canceled, assets } = await getDocumentAsync({
      // Some providers report another type for JSON, and a filter would disable those files.
      type: "*/*",
      // The cached copy is made on the main thread, before the size can be checked.
      copyToCacheDirectory: false
    });
    if (canceled) return null;

    const [{ uri, name }] = assets;
    // iOS hands over a copy in the app's temporary directory; Android, the user's own document.
    return openFile(new File(uri), { name, isTemporary: Platform.OS === "ios" });
  },

  clearTemporaryFiles
};
