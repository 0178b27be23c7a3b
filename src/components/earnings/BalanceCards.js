import { StyleSheet, View } from 'react-native';
import { moneyText } from '#rules/money.js';
import { AppText, Card, TintedGlyph } from '@components/common';
import { gaps } from '@constants/theme';

const Figure = ({ label, amount, look }) => (
  <View accessible style={styles.figure}>
    <AppText look="label" muted>
      {label}
    </AppText>
    <AppText look={look}>{amount}</AppText>
  </View>
);

/** Its children, the ways to withdraw, go under the available balance. */
const BalanceCards = ({ totals: { available, pending, earnedThisMonth, currency }, children }) => (
  <>
    <Card>
      <View testID="earnings-available" style={styles.lead}>
        <Figure look="hero" label="Available balance" amount={moneyText(available, currency)} />
        <TintedGlyph icon="account-balance-wallet" tone="green" size={52} />
      </View>
      {children}
    </Card>
    <View style={styles.pair}>
      <Card testID="earnings-pending" style={styles.half}>
        <Figure look="title" label="Pending" amount={moneyText(pending, currency)} />
      </Card>
      <Card testID="earnings-month" style={styles.half}>
        <Figure look="title" label="Earned this month" amount={moneyText(earnedThisMonth, currency)} />
      </Card>
    </View>
  </>
);

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  figure: { gap: 2, flexShrink: 1 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.snug },
  half: { flexGrow: 1 },
});

export default BalanceCards;
