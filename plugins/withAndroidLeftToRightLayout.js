const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The interface is in English, so it must not be mirrored under a right-to-left device locale. */
module.exports = function withAndroidLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
