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
          presets: ['expo/internal/babel-preset'],
          caller: { name: 'metro', bundler: 'metro', platform },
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
  maxWorkers: 2,
  // With an empty cache, a file's first test also transforms React Native's lazy modules.
  testTimeout: 120_000,
};
