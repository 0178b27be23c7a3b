import { BackHandler } from 'react-native';

/** Takes over Android's back button until the function it gives is called. */
export const takeBackButton = (listener) => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
};
