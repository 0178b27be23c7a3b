import { Platform } from 'react-native';
import { create } from 'zustand';
import { createLocalPushChannel } from '@device/createLocalPushChannel';
import { onForeground } from '@device/foreground';
import { areNoticesDenied, askForNotices, showNotice } from '@device/notifications';
import { reportProblem } from '@device/reportProblem';
import { currentWorkday } from '@stores/session';
import { toastNotice } from '@utils/toasts';

export const useNoticesStore = create(() => ({ isDenied: false }));

const checkPermission = () =>
  areNoticesDenied().then((isDenied) => useNoticesStore.setState({ isDenied }), reportProblem);

/** Asks for permission, registers this phone and shows notices, until the function it gives is called. */
export const listenForNotices = () => {
  const { api, cache, refreshJobs } = currentWorkday();
  const channel = createLocalPushChannel({ fetchLatest: api.notices.latest, cache });

  channel.onMessage(async (notice) => {
    refreshJobs();
    if (!(await showNotice(notice).catch(reportProblem))) toastNotice(`${notice.title}: ${notice.body}`);
  });
  channel
    .register()
    .then((token) => api.notices.registerDevice(Platform.OS, token))
    .catch(reportProblem);
  askForNotices().catch(reportProblem).then(checkPermission);

  const stopWatching = onForeground(checkPermission);
  return () => {
    stopWatching();
    channel.unregister();
  };
};
