module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's plugin bundles only the components that we use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
