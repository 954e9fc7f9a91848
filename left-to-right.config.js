const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A config plugin. On a device set to Arabic or Hebrew, Android would swap `left` and `right` in every style, so that
 * sliders and the selection box no longer follow the finger. iOS mirrors only an app that has such a localization.
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
