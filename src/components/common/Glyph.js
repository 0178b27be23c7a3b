import { memo } from 'react';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { palette } from '@constants/theme';

/** An icon. It always sits beside words, so screen readers skip it. */
const Glyph = ({ name, size = 20, color = palette.muted, style }) => (
  <MaterialIcons aria-hidden name={name} size={size} color={color} style={style} />
);

export default memo(Glyph);
