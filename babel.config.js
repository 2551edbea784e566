module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves the Paper components that the app does not import out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
