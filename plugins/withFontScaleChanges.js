const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Keeps Android's Activity through a change of the system's text size, which React Native follows
 * by itself. Otherwise Android makes a new Activity, and expo-speech is silent from then on.
 */
module.exports = function withFontScaleChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const changes = new Set(attributes['android:configChanges'].split('|')).add('fontScale');
    attributes['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });
};
