// The development project: the app's own configuration, plus the browser preview.
const { dirname } = require('node:path');

const { getConfig } = require('expo/config');

const { exp } = getConfig(dirname(__dirname), { skipPlugins: true, isPublicConfig: true });

module.exports = {
  name: exp.name,
  slug: exp.slug,
  scheme: exp.scheme,
  version: exp.version,
  orientation: exp.orientation,
  userInterfaceStyle: exp.userInterfaceStyle,
  icon: `../${exp.icon}`,
  platforms: [...exp.platforms, 'web'],
  ios: { supportsTablet: true },
  web: { output: 'single' },
};
