const fs = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

// Notifee looks the icon up by name at run time, so the resource shrinker sees no reference to it.
const KEEP_RULES = `<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />
`;

/** Installs `image` (96 x 96, white on transparent) as the Android drawable `notification_icon`. */
module.exports = function withNotificationIcon(config, { image }) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, "app/src/main/res");
      await fs.cp(image, path.join(resourceDirectory, "drawable-xxxhdpi/notification_icon.png"));
      await fs.mkdir(path.join(resourceDirectory, "raw"), { recursive: true });
      await fs.writeFile(path.join(resourceDirectory, "raw/pencilday_keep.xml"), KEEP_RULES);
      return modConfig;
    }
  ]);
};
