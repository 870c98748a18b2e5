/** The parts of app.json that depend on the build. */
const { version } = require('./package.json');

const { SUMLIGHT_DEV, SUMLIGHT_BASE_URL } = process.env;

module.exports = ({ config }) => ({
  ...config,
  version,
  android: {
    ...config.android,
    // A development build loads its code from Metro.
    blockedPermissions: config.android.blockedPermissions.filter(
      (name) => !(SUMLIGHT_DEV && name.endsWith('.INTERNET'))
    ),
  },
  experiments: { baseUrl: SUMLIGHT_BASE_URL },
});
