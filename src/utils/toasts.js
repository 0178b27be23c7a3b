import Toast from 'react-native-toast-message';

export const toastDone = (text1) => Toast.show({ type: 'success', text1 });

export const toastNotice = (text1) => Toast.show({ type: 'info', text1, visibilityTime: 8000 });

// For invalid input the server's `message` starts with the field's name in code, so the field's own is shown.
export const toastProblem = ({ message, fields }) =>
  Toast.show({ type: 'error', text1: Object.values(fields ?? {})[0] ?? message, visibilityTime: 6000 });
