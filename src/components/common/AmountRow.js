import { StyleSheet, View } from 'react-native';
import { gaps } from '@constants/theme';
import AppText from './AppText';

const AmountRow = ({ label, amount, look = 'detail' }) => (
  <View style={styles.row}>
    <AppText look={look} style={styles.label}>
      {label}
    </AppText>
    <AppText look={look}>{amount}</AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: gaps.snug },
  label: { flex: 1 },
});

export default AmountRow;
