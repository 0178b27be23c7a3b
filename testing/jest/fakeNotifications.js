import { Platform } from 'react-native';
import { handset } from './handset';

const isAndroid = Platform.OS === 'android';

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async (id) => handset.noticeChannels.add(id);

// As the library's NotificationPermissionsModule.kt has it, Android 13 says "denied" before it has asked.
export const getPermissionsAsync = async () => {
  const isUnasked = handset.noticePermission === 'undetermined';
  return {
    status: isUnasked && isAndroid ? 'denied' : handset.noticePermission,
    granted: handset.noticePermission === 'granted',
    canAskAgain: handset.noticePermission !== 'denied',
  };
};

export const requestPermissionsAsync = async () => {
  if (handset.noticePermission === 'undetermined' && (!isAndroid || handset.noticeChannels.size > 0))
    handset.noticePermission = handset.allowsNotices ? 'granted' : 'denied';
  return getPermissionsAsync();
};

export const scheduleNotificationAsync = async ({ content }) => handset.shownNotices.push(content);
