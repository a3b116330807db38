import { File } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { prepareTemporaryFile } from "./temporaryFiles";

const FILE_SCHEME = "file://";
const ANDROID_11_API_LEVEL = 30;

async function requestSavePermission() {
  // Android 11 and later add images without a permission, but the library would still prompt.
  if (Platform.OS === "android" && Platform.Version >= ANDROID_11_API_LEVEL) return true;
  const writeOnly = true;
  const { granted } = await requestPermissionsAsync(writeOnly);
  return granted;
}

export const images = {
  /** Returns the file URI of a PNG of a mounted view with `collapsable={false}` and a background. */
  async capture(viewRef) {
    // Without useRenderInContext, iOS reports success with a blank image for a large view.
    const options = { format: "png", result: "tmpfile", useRenderInContext: true };
    const location = await captureRef(viewRef, options);
    // iOS returns a path, Android a URI.
    return location.startsWith(FILE_SCHEME) ? location : FILE_SCHEME + location;
  },

  async saveToPhotos(uri) {
    if (!(await requestSavePermission())) return "denied";
    await Asset.create(uri);
    return "saved";
  },

  /** Shares a copy, so the caller can release `uri` while the receiving app is still reading. */
  async share(uri) {
    const sharedFile = prepareTemporaryFile("Pencilday.png");
    await new File(uri).copy(sharedFile, { overwrite: true });
    await shareAsync(sharedFile.uri, { mimeType: "image/png", UTI: "public.png" });
  },

  release(uri) {
    // iOS ignores a URI here. Both platforms accept a path.
    releaseCapture(uri.replace(FILE_SCHEME, ""));
  }
};
