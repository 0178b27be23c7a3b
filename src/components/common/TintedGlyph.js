import { StyleSheet, View } from 'react-native';
import { corners, tones } from '@constants/theme';
import Glyph from './Glyph';

const TintedGlyph = ({ icon, tone = 'indigo', size = 44 }) => (
  <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
    <Glyph name={icon} size={Math.round(size / 2)} color={tones[tone].ink} />
  </View>
);

const styles = StyleSheet.create({
  disc: { borderRadius: corners.pill, alignItems: 'center', justifyContent: 'center' },
});

export default TintedGlyph;
