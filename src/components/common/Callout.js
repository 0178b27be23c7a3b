import { StyleSheet, View } from 'react-native';
import { corners, gaps, tones } from '@constants/theme';
import FactRow from './FactRow';

/** A tinted note. Its children, if any, follow the text. */
const Callout = ({ tone, icon = 'info-outline', text, children, ...rest }) => (
  <View style={[styles.callout, { backgroundColor: tones[tone].tint }]} {...rest}>
    <FactRow icon={icon} tone={tone}>
      {text}
    </FactRow>
    {children}
  </View>
);

const styles = StyleSheet.create({
  callout: { borderRadius: corners.card, padding: gaps.snug, gap: gaps.tight },
});

export default Callout;
