// In Chromium NetInfo listens only for a change in the kind of connection, and misses these two.
const EVENTS = ['online', 'offline'];

export const onNetworkChange = (listener) => {
  for (const name of EVENTS) window.addEventListener(name, listener);
  return () => {
    for (const name of EVENTS) window.removeEventListener(name, listener);
  };
};
