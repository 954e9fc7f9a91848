const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const APPLICATION_ATTRIBUTES = {
  // On a device set to Arabic or Hebrew, Android would swap `left` and `right` in every style, so that sliders and the
  // selection box no longer follow the finger. iOS mirrors only an app that has such a localization.
  'android:supportsRtl': 'false',
  // expo-file-system holds a 50 MB file and two base64 copies of it on the Java heap at once: about 190 MB.
  'android:largeHeap': 'true',
};

/** A config plugin that sets the attributes for which the app config has no key. */
module.exports = function withApplicationAttributes(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    Object.assign(application.$, APPLICATION_ATTRIBUTES);
    return manifestConfig;
  });
};
