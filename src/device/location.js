import * as Location from 'expo-location';

/** True when `whereAmI` would ask nothing. With location switched off, Android asks to switch it on. */
export const mayUseLocation = async () =>
  (await Location.getForegroundPermissionsAsync()).granted && Location.hasServicesEnabledAsync();

/** Where the phone is, asking permission if need be, or null if that is refused. */
export const whereAmI = async () => {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
  return { lat: coords.latitude, lng: coords.longitude };
};
