import { AppState } from 'react-native';

export const onForeground = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription?.remove();
};

export const isInForeground = () => AppState.currentState !== 'background';
