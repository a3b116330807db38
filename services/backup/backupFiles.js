import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { clearTemporaryFiles, prepareTemporaryFile } from "../temporaryFiles";
import { assertBackupSize, BACKUP_FILE_NAME, BACKUP_MIME_TYPE } from "./fileFormat";

export const backupFiles = {
  /** Resolves when the share sheet closes. The platforms do not report whether it was cancelled. */
  async share(text) {
    const file = prepareTemporaryFile(BACKUP_FILE_NAME);
    file.write(text);
    await shareAsync(file.uri, { mimeType: BACKUP_MIME_TYPE, UTI: "public.json" });
  },

  /** Returns the text of the file that the user picks, or null if the picker is cancelled. */
  async pick() {
    const { canceled, assets } = await getDocumentAsync({
      // Some providers report another type for JSON, and a filter would disable those files.
      type: "*/*",
      // The cached copy is made on the main thread, before the size can be checked.
      copyToCacheDirectory: false
    });
    if (canceled) return null;

    const file = new File(assets[0].uri);
    try {
      assertBackupSize(file.size);
      return await file.text();
    } finally {
      // iOS hands over a copy in the app's temporary directory; Android, the user's own document.
      if (Platform.OS === "ios") file.delete();
    }
  },

  clearTemporaryFiles
};
