/** The parts of app.json that depend on the build. */
const { version } = require('./package.json');

module.exports = ({ config }) => ({
  ...config,
  version,
  android: {
    ...config.android,
    // A development build loads its code from Metro.
    blockedPermissions: config.android.blockedPermissions.filter(
      (name) => !(process.env.SUMLIGHT_DEV && name.endsWith('.INTERNET'))
    ),
  },
  experiments: { baseUrl: process.env.SUMLIGHT_BASE_URL },
});
