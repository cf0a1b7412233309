const { expo: appConfig } = require('../app.json');

module.exports = {
  name: 'Kumiki (dev)',
  slug: 'kumiki-dev',
  version: appConfig.version,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  backgroundColor: appConfig.backgroundColor,
};
