import { withEntitlementsPlist } from 'expo/config-plugins.js';
import { releaseAddress } from './src/device/releaseAddress.js';

// Gradle and Xcode bundle with the first of these. Plain `export` also makes the web app, which needs no address.
const PHONE_BUILDS = ['export:embed', 'run:android', 'run:ios'];
const isPhoneRelease = () => process.env.NODE_ENV === 'production' && PHONE_BUILDS.includes(process.argv[2]);

// expo-notifications always claims remote push, which needs a paid Apple account. Our notices are local.
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

// Adds to app.json what differs from one operator's build to the next.
export default ({ config }) => {
  if (isPhoneRelease()) releaseAddress(process.env.EXPO_PUBLIC_API_URL);
  const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY?.trim();
  return withoutRemotePush({
    ...config,
    plugins: [
      ...config.plugins,
      ...(androidGoogleMapsApiKey ? [['react-native-maps', { androidGoogleMapsApiKey }]] : []),
    ],
    extra: { hasMapKey: Boolean(androidGoogleMapsApiKey) },
  });
};
