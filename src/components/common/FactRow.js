import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { gaps, palette, tones } from '@constants/theme';
import AppText from './AppText';
import Glyph from './Glyph';

const FactRow = ({ icon, tone, look = tone ? 'label' : 'detail', children, ...rest }) => (
  <View style={styles.row}>
    <Glyph name={icon} size={18} color={tones[tone]?.ink} style={styles.icon} />
    <AppText look={look} color={tones[tone]?.ink ?? palette.ink} style={styles.text} {...rest}>
      {children}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: gaps.tight },
  icon: { marginTop: 1 },
  text: { flex: 1 },
});

export default memo(FactRow);
