import { create } from 'zustand';

/** Who is signed in, and whether the server is in reach. `stores/phone` keeps it up to date. */
export const useSessionStore = create(() => ({
  phase: 'opening',
  session: null,
  workday: null,
  online: true,
  wasSignedOutByServer: false,
}));

export const currentWorkday = () => useSessionStore.getState().workday;

export const onReconnect = (listener) =>
  useSessionStore.subscribe(({ online }, before) => online && !before.online && listener());
