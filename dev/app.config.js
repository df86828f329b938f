const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp: rootConfig } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });

// Native builds come from the root, so only the settings that the JavaScript reads are repeated here.
module.exports = {
  name: rootConfig.name,
  slug: rootConfig.slug,
  version: rootConfig.version,
  scheme: rootConfig.scheme,
  userInterfaceStyle: rootConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  extra: { ...rootConfig.extra, serverPort: process.env.SERVER_PORT ?? '8000' },
};
