const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper draws none of its own icons here, so its 1 MB icon font stays out of the bundle.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith('/MaterialCommunityIcons') ? '@expo/vector-icons/MaterialIcons' : name,
    platform,
  );

// A module runs when it is first used, so opening the app does not pay for every screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
