/**
 * Android rebuilds an activity when a setting that it has not claimed changes. That loses the sum,
 * and expo-speech shuts its engine down for good.
 */
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Not `density`: React Native would leave the text on screen at its old size in pixels.
const CLAIMED = [
  'colorMode',
  'fontScale',
  'fontWeightAdjustment',
  'grammaticalGender',
  'mcc',
  'mnc',
  'navigation',
  'touchscreen',
];

function claimChanges(mod) {
  const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
  const changes = new Set([...activity['android:configChanges'].split('|'), ...CLAIMED]);
  activity['android:configChanges'] = [...changes].join('|');
  return mod;
}

module.exports = (config) => withAndroidManifest(config, claimChanges);
