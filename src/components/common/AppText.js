import { Text } from 'react-native';
import { palette, textStyles } from '@constants/theme';

const AppText = ({
  look = 'body',
  muted = false,
  color = muted ? palette.muted : palette.ink,
  style,
  ...rest
}) => <Text maxFontSizeMultiplier={1.8} style={[textStyles[look], { color }, style]} {...rest} />;

export default AppText;
