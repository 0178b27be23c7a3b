import Constants from 'expo-constants';

// In development the server runs on the computer that serves the bundle.
const besideBundler = () => {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
};

const findAddress = () => {
  const configured = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (__DEV__) return configured || besideBundler();
  if (!/^https:\/\//i.test(configured))
    throw new Error('A release build needs EXPO_PUBLIC_API_URL to use HTTPS.');
  return configured;
};

export const serverAddress = findAddress();
