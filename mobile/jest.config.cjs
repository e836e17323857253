// Packages that ship JSX, TypeScript or ES modules.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'toastify-react-native',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    roots: ['<rootDir>', '<rootDir>/../dev/app'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./jest.babel.cjs'),
          caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  // In one process. A worker grows to over 1 GB, and on a busy machine then takes longer to exit
  // than the 500 ms that Jest allows.
  maxWorkers: 1,
  // With an empty cache, a file's first test also transforms the modules that it loads.
  testTimeout: 120_000,
};
