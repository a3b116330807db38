const fs = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const XML_DECLARATION = '<?xml version="1.0" encoding="utf-8"?>';

function createResources(excludedDirectory) {
  const rule = `<exclude domain="file" path="${excludedDirectory}" />`;
  return {
    // Android 11 and earlier.
    backup_rules: `<full-backup-content>${rule}</full-backup-content>`,
    data_extraction_rules: `<data-extraction-rules><cloud-backup>${rule}</cloud-backup></data-extraction-rules>`
  };
}

function referenceResources(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$["android:fullBackupContent"] = "@xml/backup_rules";
  application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
  return modConfig;
}

/**
 * Keeps `excludedDirectory`, in the app's files directory, out of Android's cloud backup, which
 * skips an app with more than 25 MB. Everything else stays included.
 */
module.exports = function withBackupRules(config, { excludedDirectory }) {
  async function writeResources(modConfig) {
    const { platformProjectRoot } = modConfig.modRequest;
    const xmlDirectory = path.join(platformProjectRoot, "app/src/main/res/xml");
    await fs.mkdir(xmlDirectory, { recursive: true });
    for (const [name, xml] of Object.entries(createResources(excludedDirectory))) {
      await fs.writeFile(path.join(xmlDirectory, `${name}.xml`), `${XML_DECLARATION}\n${xml}\n`);
    }
    return modConfig;
  }

  return withDangerousMod(withAndroidManifest(config, referenceResources), [
    "android",
    writeResources
  ]);
};
