const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// @hookform/resolvers loads react-hook-form with `require`, which would add the CommonJS build
// to a bundle that already has the ES module build.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'react-hook-form' ? { ...context, isESMImport: true } : context,
    moduleName,
    platform,
  );

module.exports = config;
