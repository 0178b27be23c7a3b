export { default as LockedScreen } from './LockedScreen';
export { default as SignInScreen } from './SignInScreen';
