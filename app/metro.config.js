const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'proj4' ? `${__dirname}/proj4-utm.js` : name, platform);

module.exports = config;
