import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { gaps } from '@constants/theme';

/** Buttons side by side, wrapping when the screen is narrow or the text large. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.tight },
  cell: { flexGrow: 1 },
});

export default ButtonRow;
