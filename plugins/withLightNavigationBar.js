/**
 * React Native styles the navigation bar from the phone's dark mode before expo-system-ui turns that
 * mode off. With contrast not enforced, it leaves the bar to the theme.
 */
const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const ITEMS = [
  { name: 'android:enforceNavigationBarContrast', value: 'false', targetApi: '29' },
  { name: 'android:windowLightNavigationBar', value: 'true', targetApi: '27' },
];

function styleBar(mod) {
  const parent = getAppThemeGroup();
  for (const item of ITEMS) {
    mod.modResults = assignStylesValue(mod.modResults, { ...item, parent, add: true });
  }
  return mod;
}

module.exports = (config) => withAndroidStyles(config, styleBar);
