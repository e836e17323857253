// Expo CLI merges this into its default configuration, for the phone and the browser entries.
module.exports = {
  transformer: {
    getTransformOptions: async () => ({
      // With `inlineRequires`, a module is evaluated when one of its exports is first used.
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
};
