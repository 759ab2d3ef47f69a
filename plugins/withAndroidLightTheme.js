const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup, getStyleParent } = AndroidConfig.Styles;

/**
 * Keeps the window and the picker dialogs light when the system is in dark mode. On Android,
 * `userInterfaceStyle` has no effect without expo-system-ui.
 */
module.exports = function withAndroidLightTheme(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    const styles = assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:forceDarkAllowed',
      value: 'false',
    });
    getStyleParent(styles, getAppThemeGroup()).$.parent = 'Theme.AppCompat.Light.NoActionBar';
    stylesConfig.modResults = styles;
    return stylesConfig;
  });
};
