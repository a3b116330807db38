import { mockFileSystem } from "./support/mockFileSystem";
import { mockSharing } from "./support/mockSharing";
import { startProcess } from "./support/startProcess";

const CAPTURE_PATH = "/tmp/ReactNative/capture.png";
const CAPTURE_URI = `file://${CAPTURE_PATH}`;

function loadImages(os, { version, grantsPermission = true } = {}) {
  const { Platform } = startProcess(os, version);
  const fileSystem = mockFileSystem();
  const sharedFiles = mockSharing(fileSystem);
  const photos = [];
  let hasPermission = os === "android" && Platform.Version >= 30;

  jest.doMock("react-native-view-shot", () => ({
    async captureRef() {
      fileSystem.addFile(CAPTURE_URI, "PNG");
      return os === "ios" ? CAPTURE_PATH : CAPTURE_URI;
    },
    // iOS compares the argument with a path prefix; Android parses it as a URI.
    releaseCapture(location) {
      const path = os === "ios" ? location : new URL(location, "file://").pathname;
      if (path === CAPTURE_PATH) fileSystem.files.delete(CAPTURE_URI);
    }
  }));

  const requestPermissionsAsync = jest.fn(async () => {
    hasPermission ||= grantsPermission;
    return { granted: grantsPermission };
  });
  async function create(uri) {
    if (!hasPermission) throw new Error("Missing write permission");
    photos.push(fileSystem.readText(uri));
  }
  jest.doMock("expo-media-library", () => ({ Asset: { create }, requestPermissionsAsync }));

  const { images } = require("../../services/images");
  return { fileSystem, images, photos, requestPermissionsAsync, sharedFiles };
}

describe.each(["ios", "android"])("images on %s", (os) => {
  test("captures to a file URI", async () => {
    expect(await loadImages(os).images.capture({})).toBe(CAPTURE_URI);
  });

  test("deletes a released capture", async () => {
    const { fileSystem, images } = loadImages(os);
    images.release(await images.capture({}));
    expect(fileSystem.files.size).toBe(0);
  });

  test("keeps the shared image readable after the capture is released", async () => {
    const { fileSystem, images, sharedFiles } = loadImages(os);
    const uri = await images.capture({});
    await images.share(uri);
    images.release(uri);
    expect(fileSystem.readText(sharedFiles[0].uri)).toBe("PNG");
  });

  test("shares a second image", async () => {
    const { images, sharedFiles } = loadImages(os);
    await images.share(await images.capture({}));
    await images.share(await images.capture({}));
    expect(sharedFiles.map(({ mimeType }) => mimeType)).toEqual(["image/png", "image/png"]);
  });
});

describe.each([
  ["ios", "18.0"],
  ["android", 29]
])("saving on %s %s", (os, version) => {
  test("requests write-only access and saves", async () => {
    const { images, photos, requestPermissionsAsync } = loadImages(os, { version });
    expect(await images.saveToPhotos(await images.capture({}))).toBe("saved");
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
    expect(photos).toEqual(["PNG"]);
  });

  test("reports a denied permission", async () => {
    const { images } = loadImages(os, { version, grantsPermission: false });
    expect(await images.saveToPhotos(await images.capture({}))).toBe("denied");
  });
});

test("Android 11 saves without a permission prompt", async () => {
  const { images, requestPermissionsAsync } = loadImages("android", { version: 30 });
  expect(await images.saveToPhotos(await images.capture({}))).toBe("saved");
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});
