import Toast from 'react-native-toast-message';

export const toastDone = (text1) => Toast.show({ type: 'success', text1 });

export const toastNotice = (text1) => Toast.show({ type: 'info', text1, visibilityTime: 8000 });

export const toastProblem = (error) =>
  Toast.show({ type: 'error', text1: error.message, visibilityTime: 6000 });
