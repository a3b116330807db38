const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins
} = require("expo/config-plugins");

const { Colors, Styles } = AndroidConfig;
const RESOURCE_NAME = "colorAccent";

const createColorMod = (value) => (modConfig) => {
  modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
    name: RESOURCE_NAME,
    value
  });
  return modConfig;
};

function assignThemeColor(modConfig) {
  modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: RESOURCE_NAME,
    value: `@color/${RESOURCE_NAME}`
  });
  return modConfig;
}

/** Colors Android's date and time dialogs and text selection handles, which default to teal. */
module.exports = function withAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, assignThemeColor]
  ]);
};
