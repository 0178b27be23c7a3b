export const tidyAddress = (setting = '') => setting.trim().replace(/\/+$/, '');

/** The server's address for a release build, which must not send tokens or addresses in the clear. */
export const releaseAddress = (setting) => {
  const address = tidyAddress(setting);
  if (!/^https:\/\/[^\s/]\S*$/i.test(address))
    throw new Error('A release build needs EXPO_PUBLIC_API_URL to use HTTPS.');
  return address;
};
