const path = require("node:path");
const { pathToFileURL } = require("node:url");
const { DARK_COLORS, ICON_BACKGROUND_COLOR, LIGHT_COLORS } = require("./constants/colors");
const { LANGUAGES } = require("./constants/languages");
const { RECOVERY_DIRECTORY_NAME } = require("./constants/storage");
const permissionTexts = require("./locales/en/permissions.json");
const { toLanguageTag } = require("./utils/language/languageTag");

const IDENTIFIER = "app.pencilday";

// A restore holds two copies of a diary of up to 100 MB. The rest is SQLite page overhead.
const STORAGE_SIZE_MB = 400;

// Declared by libraries for features that the app does not use. See docs/release.md.
const BLOCKED_ANDROID_PERMISSIONS = [
  "ACCESS_NOTIFICATION_POLICY",
  "ACCESS_WIFI_STATE",
  "BROADCAST_CLOSE_SYSTEM_DIALOGS",
  "FOREGROUND_SERVICE",
  "READ_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
  "READ_MEDIA_VISUAL_USER_SELECTED",
  "SCHEDULE_EXACT_ALARM",
  "SYSTEM_ALERT_WINDOW"
];

// Paths are absolute because dev/ reuses this configuration from another project root.
const resolveImage = (fileName) => path.join(__dirname, "assets/images", fileName);
const notifeeDirectory = path.dirname(require.resolve("@notifee/react-native/package.json"));

// Release builds on both platforms refuse cleartext HTTP.
function assertHttpsUrl(variableName, url = "") {
  if (!/^https:\/\/\S+$/.test(url)) {
    throw new Error(
      `${variableName} must be an https:// URL in a production build, received "${url}".`
    );
  }
}

if (process.env.EAS_BUILD_PROFILE === "production") {
  assertHttpsUrl("EXPO_PUBLIC_SKETCH_API_URL", process.env.EXPO_PUBLIC_SKETCH_API_URL);
  assertHttpsUrl("EXPO_PUBLIC_PRIVACY_POLICY_URL", process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL);
}

const nativeLocales = Object.fromEntries(
  LANGUAGES.map((language) => [
    toLanguageTag(language),
    { ios: require(`./locales/${language}/permissions.json`) }
  ])
);

module.exports = {
  name: "Pencilday",
  // Also the name of the app's directory in iCloud Drive.
  slug: "Pencilday",
  scheme: "pencilday",
  version: require("./package.json").version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: LIGHT_COLORS.primary,
  icon: resolveImage("icon.png"),
  locales: nativeLocales,
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: false,
    icon: {
      light: resolveImage("icon.png"),
      dark: resolveImage("icon-dark.png"),
      tinted: resolveImage("icon-tinted.png")
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false }
  },
  android: {
    package: IDENTIFIER,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: resolveImage("adaptive-icon.png"),
      monochromeImage: resolveImage("monochrome-icon.png"),
      backgroundColor: ICON_BACKGROUND_COLOR
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`)
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: resolveImage("splash.png"),
        imageWidth: 180,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: resolveImage("splash-dark.png"), backgroundColor: DARK_COLORS.background }
      }
    ],
    // No interface language is right-to-left, so such a system language must not mirror the layout.
    ["expo-localization", { supportsRTL: false, supportedLocales: Object.keys(nativeLocales) }],
    ["expo-local-authentication", { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    [
      "expo-media-library",
      {
        savePhotosPermission: permissionTexts.NSPhotoLibraryAddUsageDescription,
        // App Store validation requires this string of any binary that links the read API.
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        granularPermissions: []
      }
    ],
    "react-native-cloud-storage",
    [
      "expo-build-properties",
      {
        // A build from Xcode 27 closes at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
        android: {
          extraMavenRepos: [pathToFileURL(path.join(notifeeDirectory, "android/libs")).href]
        }
      }
    ],
    [
      require.resolve("./plugins/withAccentColor"),
      { light: LIGHT_COLORS.primary, dark: DARK_COLORS.primary }
    ],
    [require.resolve("./plugins/withAsyncStorageSize"), { sizeInMegabytes: STORAGE_SIZE_MB }],
    [require.resolve("./plugins/withBackupRules"), { excludedDirectory: RECOVERY_DIRECTORY_NAME }],
    [
      require.resolve("./plugins/withNotificationIcon"),
      { image: resolveImage("notification-icon.png") }
    ]
  ]
};
