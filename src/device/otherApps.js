import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

const isApple = Platform.OS === 'ios';

export const copyText = async (text) => {
  if (!(await Clipboard.setStringAsync(text))) throw new Error('The clipboard refused the text.');
};

export const openInMaps = (address) =>
  Linking.openURL(`${isApple ? 'maps://?daddr=' : 'geo:0,0?q='}${encodeURIComponent(address)}`);

// The comma is a pause, after which the phone dials the job's code for the relay.
export const callRelay = ({ phone, code }) => Linking.openURL(`tel:${phone},${code}`);

export const messageRelay = ({ phone, code }) =>
  Linking.openURL(`sms:${phone}${isApple ? '&' : '?'}body=${encodeURIComponent(`${code} `)}`);
