const PHONES = { presets: ['babel-preset-expo'] };

// Only phones need each worklet a second time, as text. The preset cannot pass this option on.
const WEB = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

module.exports = (api) => (api.caller((caller) => caller?.platform === 'web') ? WEB : PHONES);
