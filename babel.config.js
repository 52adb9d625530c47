module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Imports only the Paper components that the app uses.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
