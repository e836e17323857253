// As in Metro's bundles, a module is loaded when one of its exports is first used. Testing
// Library is the exception, because it registers its hooks and matchers when it is loaded.
const isLazyImport = (specifier) => specifier !== '@testing-library/react-native';

module.exports = { presets: [['expo/internal/babel-preset', { lazyImports: isLazyImport }]] };
