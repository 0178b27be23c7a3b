import { StyleSheet, View } from 'react-native';
import { AppText, CountBadge, Glyph, Touch } from '@components/common';
import { corners, palette, targets } from '@constants/theme';
import { useNow } from '@hooks/useNow';
import { pendingRequests, useJobsStore } from '@stores/jobs';

const ICONS = {
  Jobs: 'cleaning-services',
  Schedule: 'calendar-month',
  Earnings: 'payments',
  Profile: 'person',
};

const RequestsBadge = () => {
  const now = useNow();
  const count = useJobsStore(({ jobs }) => pendingRequests(jobs, now).length);
  return <CountBadge aria-hidden count={count} style={styles.badge} />;
};

const FloatingTabs = ({ state, navigation, insets }) => (
  <View style={styles.ground}>
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name, params }, index) => {
        const isActive = index === state.index;
        return (
          <Touch
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => navigation.navigate(name, params)}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Glyph name={ICONS[name]} size={22} color={isActive ? palette.ink : palette.onFrame} />
              {name === 'Jobs' && <RequestsBadge />}
            </View>
            <AppText look="caption" color={palette.onFrame} maxFontSizeMultiplier={1.3}>
              {name}
            </AppText>
          </Touch>
        );
      })}
    </View>
  </View>
);

const styles = StyleSheet.create({
  ground: { backgroundColor: palette.sheet, paddingHorizontal: 10 },
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.frame,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
  },
  tab: { flex: 1, minHeight: targets.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: { width: 46, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  activePill: { backgroundColor: palette.card },
  badge: { position: 'absolute', top: -3, right: -6 },
});

export default FloatingTabs;
