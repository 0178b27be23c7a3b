// The server serves the built web app itself; only in development is it on another port.
const { protocol, hostname, origin } = window.location;

export const serverAddress = __DEV__
  ? `${protocol}//${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`
  : origin;
