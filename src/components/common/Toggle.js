import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { gaps, palette, targets } from '@constants/theme';
import RowWords from './RowWords';

/** The whole row works the switch, which alone is small for a wet thumb. Screen readers get just the switch. */
const Toggle = ({ label, detail, icon, tone, value, onChange }) => (
  <View style={styles.row}>
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={[styles.row, styles.words]}
      onPress={() => onChange(!value)}
    >
      <RowWords icon={icon} tone={tone} title={label} detail={detail} />
    </Pressable>
    <Switch
      accessibilityLabel={label}
      color={palette.frame}
      value={value}
      onValueChange={(next) => onChange(next)}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { minHeight: targets.usual, flexDirection: 'row', alignItems: 'center', gap: gaps.snug },
  words: { flex: 1 },
});

export default Toggle;
