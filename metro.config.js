const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    // A module runs when it is first used, so that the keypad waits for no other screen's code.
    inlineRequires: true,
  },
});

// The flags' folder has a package.json of its own, which makes Metro warn about every flag.
config.resolver.resolveRequest = (context, name, platform) =>
  name.startsWith('country-flag-icons/')
    ? { type: 'sourceFile', filePath: require.resolve(name) }
    : context.resolveRequest(context, name, platform);

module.exports = config;
