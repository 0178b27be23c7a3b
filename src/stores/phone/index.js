import { unanswered } from '@api/ApiError';
import { createApi } from '@api/createApi';
import { onForeground } from '@device/foreground';
import { onNetworkChange } from '@device/networkEvents';
import { serverAddress } from '@device/serverAddress';
import { thisDevice } from '@device/thisDevice';
import { NO_JOBS, useJobsStore } from '@stores/jobs/useJobsStore';
import { currentWorkday, useSessionStore } from '@stores/session';
import { createPhone } from '@sync/createPhone';

const publish = () => {
  const state = phone.getState();
  useJobsStore.setState(state.workday?.snapshot() ?? NO_JOBS);
  useSessionStore.setState(state);
};

/** The one phone that the screens and the background task share. */
export const phone = createPhone({
  device: thisDevice,
  connect: (connection) => createApi({ baseURL: serverAddress, ...connection }),
  onChange: publish,
});

/** Opens the phone and keeps it in step with the system. Gives a function that stops listening. */
export const startPhone = () => {
  phone.resume();
  const stops = [onForeground(phone.resume), onNetworkChange(phone.checkLine)];
  return () => stops.forEach((stop) => stop());
};

export const sendWaitingChanges = phone.resume;

export const sendNow = () => Promise.all([currentWorkday().sendNow(), phone.checkLine()]);

/** Makes a request that is never queued. When the server is known to be out of reach it fails at once. */
export const askServer = async (request) => {
  if (useSessionStore.getState().online) return request(currentWorkday().api);
  phone.checkLine();
  throw unanswered('You are offline. This needs a connection.');
};
