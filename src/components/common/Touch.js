import { Pressable } from 'react-native';
import { pressedLook } from '@constants/theme';

/** Anything that can be tapped: a button unless told otherwise, and dimmed while pressed. */
const Touch = ({ style, onPress, ...rest }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [style, pressed && pressedLook]}
    onPress={() => onPress()}
    {...rest}
  />
);

export default Touch;
