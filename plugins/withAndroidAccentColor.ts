import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (config) => {
    Colors.assignColorValue(config.modResults, { name: 'colorAccent', value });
    return config;
  };
}

/** Android's date and time dialogs and text handles use `colorAccent`, which is teal by default. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
  config = withAndroidColors(config, createColorMod(colors.light));
  config = withAndroidColorsNight(config, createColorMod(colors.dark));
  return withAndroidStyles(config, (stylesConfig) => {
    Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorAccent',
    });
    return stylesConfig;
  });
};

export default withAndroidAccentColor;
