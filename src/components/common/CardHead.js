import { StyleSheet, View } from 'react-native';
import { gaps } from '@constants/theme';
import AppText from './AppText';
import StatusPill from './StatusPill';
import TintedGlyph from './TintedGlyph';

/** The top of a card: an icon, the title over its status, and an amount. */
const CardHead = ({ title, status, amount, amountNote }) => (
  <View style={styles.head}>
    <TintedGlyph icon={status.icon} tone={status.tone} />
    <View style={styles.middle}>
      <AppText look="strong" numberOfLines={2}>
        {title}
      </AppText>
      <StatusPill label={status.label} tone={status.tone} />
    </View>
    <View style={styles.amount}>
      <AppText look="heading">{amount}</AppText>
      {amountNote && (
        <AppText look="caption" muted>
          {amountNote}
        </AppText>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: gaps.snug },
  middle: { flex: 1, gap: gaps.hair },
  amount: { alignItems: 'flex-end' },
});

export default CardHead;
