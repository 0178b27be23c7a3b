import { StyleSheet } from 'react-native';
import { palette, targets } from '@constants/theme';
import Glyph from './Glyph';
import Touch from './Touch';

const GlyphButton = ({ icon, label, color = palette.frame, size = 24, ...rest }) => (
  <Touch aria-label={label} style={styles.button} {...rest}>
    <Glyph name={icon} size={size} color={color} />
  </Touch>
);

const styles = StyleSheet.create({
  button: { width: targets.usual, height: targets.usual, alignItems: 'center', justifyContent: 'center' },
});

export default GlyphButton;
