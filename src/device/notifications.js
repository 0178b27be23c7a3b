import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'jobs';

export const areNoticesDenied = async () => (await Notifications.getPermissionsAsync()).status === 'denied';

/** Asks for as long as the system allows: once on an iPhone, twice on Android. */
export const askForNotices = async () => {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android 13 asks only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Requests and cancellations',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // The status is no guide: Android 13 says "denied" before it has ever asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
};

/** Gives false when the system will not show it. */
export const showNotice = async ({ title, body }) => {
  if (!(await Notifications.getPermissionsAsync()).granted) return false;
  const trigger = Platform.OS === 'android' ? { channelId: CHANNEL } : null;
  await Notifications.scheduleNotificationAsync({ content: { title, body }, trigger });
  return true;
};
