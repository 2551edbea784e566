module.exports = (api) => ({
  // Jest loads every module again for each test file. Lazy imports skip those that it never uses.
  presets: [['babel-preset-expo', api.env('test') ? { lazyImports: () => true } : {}]],
  // Leaves the Paper components that the app does not import out of the bundle.
  plugins: ['react-native-paper/babel'],
});
