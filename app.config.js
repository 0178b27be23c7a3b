// Adds to app.json what differs from one operator's build to the next.
export default ({ config }) => {
  const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY;
  return {
    ...config,
    plugins: [
      ...config.plugins,
      ...(androidGoogleMapsApiKey ? [['react-native-maps', { androidGoogleMapsApiKey }]] : []),
    ],
    extra: { hasMapKey: Boolean(androidGoogleMapsApiKey) },
  };
};
