// google-services.json belongs to a Firebase project and is not committed. Without it, an Android
// build receives alerts only while it is open.
module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined },
});
