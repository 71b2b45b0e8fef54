const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * From Android 15 on, text whose glyphs overhang is drawn wider than React Native measured it, and
 * loses its last word. Hindi and Gujarati have such glyphs. See react-native#53286.
 */
module.exports = (config) =>
  withAndroidStyles(config, (styles) => ({
    ...styles,
    modResults: AndroidConfig.Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    }),
  }));
