import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '@components/sync';
import { corners, gaps, palette } from '@constants/theme';
import FrameHeader from './FrameHeader';

/** Every screen: the indigo frame and header, a light sheet, and a `footer` that stays above the keyboard. */
const ScreenFrame = ({ footer, isBanded, children, ...header }) => {
  const insets = useSafeAreaInsets();
  // On a tab's screen the tab bar keeps content clear of the home bar.
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isInTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
      <FrameHeader {...header} />
      <View style={[styles.sheet, isBanded && styles.square, !footer && { paddingBottom }]}>
        <ConnectionBanner />
        {children}
      </View>
      {footer && (
        <View
          style={[styles.footer, isInTab && styles.overTabs, { paddingBottom: paddingBottom + gaps.snug }]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.frame },
  sheet: {
    flex: 1,
    backgroundColor: palette.sheet,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    overflow: 'hidden',
  },
  // A screen that carries the indigo on into its content has no corners to round.
  square: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  footer: {
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    paddingTop: gaps.snug,
    paddingHorizontal: gaps.usual,
    gap: gaps.tight,
  },
  overTabs: { backgroundColor: palette.sheet },
});

export default ScreenFrame;
