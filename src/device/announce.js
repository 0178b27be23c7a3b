import { AccessibilityInfo, Platform } from 'react-native';

/** Android and browsers read out `aria-live` regions by themselves; VoiceOver has to be told. */
export const announceOnIos = (text) => {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
};
