const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'country-flag-icons',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
];

/** The whole app, as one platform would run it. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/__tests__/{components,screens,store}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['storageEdge', 'nativeEdge', 'logs'].map(
    (name) => `<rootDir>/src/__tests__/support/${name}.ts`
  ),
  transform: { '\\.mjs$': 'babel-jest', '\\.wav$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/__tests__/{config,services,theme}/**/*.test.ts'],
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
