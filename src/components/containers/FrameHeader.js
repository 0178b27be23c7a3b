import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, GlyphButton, Touch } from '@components/common';
import { corners, gaps, palette, targets } from '@constants/theme';

/** `action` is `{ label, onPress }`, shown as a pill on the right. */
const FrameHeader = ({ title, onBack, action }) => (
  <View style={[styles.header, onBack && styles.withBack]}>
    {onBack && (
      <GlyphButton icon="chevron-left" size={32} label="Back" color={palette.onFrame} onPress={onBack} />
    )}
    <AppText role="heading" look="heading" color={palette.onFrame} numberOfLines={1} style={styles.title}>
      {title}
    </AppText>
    {action && (
      <Touch style={styles.target} onPress={action.onPress}>
        <View style={styles.pill}>
          <AppText look="label" color={palette.onFrame}>
            {action.label}
          </AppText>
        </View>
      </Touch>
    )}
  </View>
);

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: gaps.usual },
  withBack: { paddingLeft: gaps.hair },
  title: { flex: 1 },
  target: { minHeight: targets.usual, justifyContent: 'center' },
  pill: {
    backgroundColor: palette.framePill,
    borderRadius: corners.pill,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
});

export default memo(FrameHeader);
