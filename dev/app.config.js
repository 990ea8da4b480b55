const { expo } = require('../app.json');

// Config plugins and store icons apply only to native builds, which use the repository root.
const { name, slug, scheme, version, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../src/assets/icon.png' },
};
