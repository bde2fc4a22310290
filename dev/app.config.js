const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: `${expo.slug}-dev`,
  version: expo.version,
  platforms: ['ios', 'android', 'web'],
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  web: { favicon: '../assets/images/favicon.png' },
};
