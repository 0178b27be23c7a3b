import { StyleSheet, View } from 'react-native';
import { corners, gaps, palette, targets } from '@constants/theme';
import AppText from './AppText';
import CountBadge from './CountBadge';
import Touch from './Touch';

/** `segments` are `{ key, label, count? }`. */
const ChipSegments = ({ segments, selected, onSelect }) => (
  <View role="tablist" style={styles.strip}>
    {segments.map(({ key, label, count }) => (
      <Touch
        key={key}
        role="tab"
        aria-selected={key === selected}
        style={styles.target}
        onPress={() => onSelect(key)}
      >
        <View style={[styles.chip, key === selected && styles.chosen]}>
          <AppText look="label" color={key === selected ? palette.onFrame : palette.frame}>
            {label}
          </AppText>
          <CountBadge count={count} testID={`${key}-badge`} />
        </View>
      </Touch>
    ))}
  </View>
);

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { flexGrow: 1, minHeight: targets.usual, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    paddingHorizontal: gaps.tight,
    borderRadius: corners.pill,
    borderWidth: 1.2,
    borderColor: palette.frame,
    backgroundColor: palette.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.hair,
  },
  chosen: { backgroundColor: palette.frame },
});

export default ChipSegments;
