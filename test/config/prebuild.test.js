import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

import plist from "@expo/plist";

import { MAX_BACKUP_BYTES } from "../../constants/limits";
import { listMergedPermissions } from "./listMergedPermissions";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const PREBUILD_INPUTS = [
  "app.config.js",
  "package.json",
  "constants",
  "locales",
  "utils/language",
  "plugins",
  "assets/images"
];
const ANDROID_RESOURCES = "android/app/src/main/res";

let projectDirectory;

const readOutput = (file) => fs.readFileSync(path.join(projectDirectory, file), "utf8");
const hasOutput = (file) => fs.existsSync(path.join(projectDirectory, file));
const readInfoPlist = () => plist.parse(readOutput("ios/Pencilday/Info.plist"));
const readManifest = () => readOutput("android/app/src/main/AndroidManifest.xml");

function readGradleProperty(name) {
  const lines = readOutput("android/gradle.properties").split("\n");
  return lines.find((line) => line.startsWith(`${name}=`)).slice(name.length + 1);
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "pencilday-prebuild-"));
  for (const input of PREBUILD_INPUTS) {
    const destination = path.join(projectDirectory, input);
    fs.cpSync(path.join(ROOT_DIRECTORY, input), destination, { recursive: true });
  }
  const modulesDirectory = path.join(ROOT_DIRECTORY, "node_modules");
  fs.symlinkSync(modulesDirectory, path.join(projectDirectory, "node_modules"), "junction");
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe"
  });
}, 180000);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe("iOS", () => {
  test("has usage strings for Face ID and photos only", () => {
    const usageEntries = Object.entries(readInfoPlist()).filter(([key]) =>
      key.endsWith("UsageDescription")
    );
    expect(Object.fromEntries(usageEntries)).toEqual({
      NSFaceIDUsageDescription: expect.stringMatching(/^Pencilday /),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Pencilday /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Pencilday /),
      // expo-dev-launcher removes this one from release builds in an Xcode build phase.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /)
    });
  });

  test.each(["es", "pt", "fr", "de", "ja", "ko", "zh-Hans"])(
    "translates its usage strings into %s",
    (languageTag) => {
      const strings = readOutput(`ios/Pencilday/Supporting/${languageTag}.lproj/InfoPlist.strings`);
      expect(strings.match(/NS\w+UsageDescription/g)).toHaveLength(3);
    }
  );

  test("adopts the scene life cycle, without which iOS 27 ends the app at launch", () => {
    const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" }
    ]);
  });

  test("includes the diary in the system backup", () => {
    expect(readInfoPlist().RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test("is entitled to its iCloud Drive container and nothing else", () => {
    expect({ ...plist.parse(readOutput("ios/Pencilday/Pencilday.entitlements")) }).toEqual({
      "com.apple.developer.icloud-container-environment": "Production",
      "com.apple.developer.icloud-container-identifiers": ["iCloud.app.pencilday"],
      "com.apple.developer.icloud-services": ["CloudDocuments"],
      "com.apple.developer.ubiquity-container-identifiers": ["iCloud.app.pencilday"]
    });
  });

  test("shows the backup in the Files app under Pencilday", () => {
    expect(readInfoPlist().NSUbiquitousContainers["iCloud.app.pencilday"]).toMatchObject({
      NSUbiquitousContainerIsDocumentScopePublic: true,
      NSUbiquitousContainerName: "Pencilday"
    });
  });

  test("targets iPhone only", () => {
    const project = readOutput("ios/Pencilday.xcodeproj/project.pbxproj");
    expect(new Set(project.match(/TARGETED_DEVICE_FAMILY = .*;/g))).toEqual(
      new Set(['TARGETED_DEVICE_FAMILY = "1";'])
    );
  });

  test("follows the system appearance", () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe("Automatic");
  });
});

describe("Android", () => {
  test("declares only the permissions in docs/release.md, libraries included", () => {
    expect(listMergedPermissions(readManifest(), ROOT_DIRECTORY)).toEqual([
      "ACCESS_NETWORK_STATE",
      "DETECT_SCREEN_CAPTURE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WAKE_LOCK",
      "WRITE_EXTERNAL_STORAGE"
    ]);
  });

  test("has storage for two copies of the largest diary", () => {
    const storageBytes = Number(readGradleProperty("AsyncStorage_db_size_in_MB")) * 1024 * 1024;
    expect(storageBytes).toBeGreaterThan(2 * MAX_BACKUP_BYTES);
  });

  test("includes the diary in the system backup", () => {
    expect(readManifest()).toContain('android:allowBackup="true"');
  });

  test.each(["fullBackupContent", "dataExtractionRules"])(
    "excludes only the recovery copy in its %s",
    (attribute) => {
      const [, resourceName] = readManifest().match(
        new RegExp(`android:${attribute}="@xml/(\\w+)"`)
      );
      const rules = readOutput(`${ANDROID_RESOURCES}/xml/${resourceName}.xml`);
      expect(rules.match(/<(include|exclude) [^>]*>/g)).toEqual([
        '<exclude domain="file" path="recovery" />'
      ]);
    }
  );

  test("points Gradle at Notifee's Maven repository", () => {
    const [{ url }] = JSON.parse(readGradleProperty("android.extraMavenRepos"));
    expect(fs.readdirSync(fileURLToPath(`${url}/app/notifee`))).toEqual(["core"]);
  });

  test("has the notification icon that the reminder names", () => {
    expect(hasOutput(`${ANDROID_RESOURCES}/drawable-xxxhdpi/notification_icon.png`)).toBe(true);
  });

  test("has an accent color for light and dark system dialogs", () => {
    expect(readOutput(`${ANDROID_RESOURCES}/values/styles.xml`)).toContain("@color/colorAccent");
    expect(readOutput(`${ANDROID_RESOURCES}/values/colors.xml`)).toContain("colorAccent");
    expect(readOutput(`${ANDROID_RESOURCES}/values-night/colors.xml`)).toContain("colorAccent");
  });

  test("is drawn edge to edge", () => {
    expect(readGradleProperty("edgeToEdgeEnabled")).toBe("true");
  });

  test("opens pencilday:// links", () => {
    expect(readManifest()).toContain('android:scheme="pencilday"');
  });
});
