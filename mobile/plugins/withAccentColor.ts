import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { assignColorValue } = AndroidConfig.Colors;
const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const COLOR_NAME = 'colorAccent';

const withLightColor: ConfigPlugin<string> = (config, value) =>
  withAndroidColors(config, (colorsConfig) => {
    colorsConfig.modResults = assignColorValue(colorsConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return colorsConfig;
  });

const withDarkColor: ConfigPlugin<string> = (config, value) =>
  withAndroidColorsNight(config, (colorsConfig) => {
    colorsConfig.modResults = assignColorValue(colorsConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return colorsConfig;
  });

const withThemeAttribute: ConfigPlugin = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return stylesConfig;
  });

/** Colors Android's date and time dialogs and its text cursor, which are teal by default. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) =>
  withThemeAttribute(withDarkColor(withLightColor(config, light), dark));

export default withAccentColor;
