const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Modules load on first use instead of at startup.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // An escaped Japanese character takes six bytes instead of three.
  config.transformer.minifierConfig.output.ascii_only = false;
  return config;
};
