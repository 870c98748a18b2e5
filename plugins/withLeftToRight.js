/**
 * A mirrored row would turn 52 − 27 round. expo-localization's `supportsRTL` covers React Native's
 * layout only; this flag also covers Android's own views.
 */
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function refuseMirroring(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  application.$['android:supportsRtl'] = 'false';
  return mod;
}

module.exports = (config) => withAndroidManifest(config, refuseMirroring);
