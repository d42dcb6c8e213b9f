const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    // A module runs when it is first used, so that the keypad waits for no other screen's code.
    inlineRequires: true,
    nonInlinedRequires: [
      'react',
      'react/jsx-runtime',
      'react-native',
      // Worklets 0.5 reads a global that this module sets, and without it takes the web for a phone.
      './runtimeKind',
      '../runtimeKind',
      './runtimeKind.js',
      '../runtimeKind.js',
    ],
  },
});

// The flags' folder has a package.json of its own, which makes Metro warn about every flag.
config.resolver.resolveRequest = (context, name, platform) =>
  name.startsWith('country-flag-icons/')
    ? { type: 'sourceFile', filePath: require.resolve(name) }
    : context.resolveRequest(context, name, platform);

module.exports = config;
