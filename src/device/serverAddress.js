import Constants from 'expo-constants';
import { releaseAddress, tidyAddress } from './releaseAddress';

// In development the server runs on the computer that serves the bundle.
const besideBundler = () => {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
};

const setting = process.env.EXPO_PUBLIC_API_URL;

export const serverAddress = __DEV__ ? tidyAddress(setting) || besideBundler() : releaseAddress(setting);
