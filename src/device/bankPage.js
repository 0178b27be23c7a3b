import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { BANK_RETURN_LINK } from '#rules/withdrawal.js';

export const BROWSER_KIND = Platform.OS === 'web' ? 'web' : 'phone';

/** Resolves once the cleaner is back, whether or not they finished. */
export const visitBankPage = (url) =>
  // An ephemeral session spares the iPhone's "wants to use this site to sign in" question.
  WebBrowser.openAuthSessionAsync(url, BANK_RETURN_LINK, { preferEphemeralSession: true });
