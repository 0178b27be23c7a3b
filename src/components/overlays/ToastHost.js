import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { AppText } from '@components/common';
import { cardShadow, corners, gaps, palette, targets, tones } from '@constants/theme';
import { announceOnIos } from '@device/announce';

const EdgedToast = ({ text, tone }) => {
  useEffect(() => announceOnIos(text), [text]);
  return (
    <View role="alert" aria-live="polite" style={[styles.toast, { borderLeftColor: tones[tone].ink }]}>
      <AppText look="label">{text}</AppText>
    </View>
  );
};

// A hidden toast is only moved off screen, where a screen reader would still find it.
const inTone = (tone) =>
  function TonedToast({ text1, isVisible }) {
    return isVisible && <EdgedToast text={text1} tone={tone} />;
  };

const LOOKS = { success: inTone('green'), info: inTone('blue'), error: inTone('red') };

// It sits under the header, so that it never covers Back.
const ToastHost = () => <Toast config={LOOKS} topOffset={useSafeAreaInsets().top + 60} />;

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    minHeight: targets.usual,
    justifyContent: 'center',
    padding: gaps.snug,
    borderLeftWidth: 5,
    borderRadius: corners.control,
    backgroundColor: palette.card,
    boxShadow: cardShadow,
  },
});

export default ToastHost;
