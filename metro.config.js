const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    // A module runs when it is first used, so that the keypad waits for no other screen's code.
    // That holds for default imports only without live bindings, which `build:web` turns off.
    inlineRequires: true,
  },
});

config.resolver.resolveRequest = (context, name, platform) => {
  // The flags' folder has a package.json of its own, which makes Metro warn about every flag.
  if (name.startsWith('country-flag-icons/')) {
    return { type: 'sourceFile', filePath: require.resolve(name) };
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
