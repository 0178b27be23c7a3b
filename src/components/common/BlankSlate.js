import { StyleSheet, View } from 'react-native';
import { gaps } from '@constants/theme';
import AppText from './AppText';
import TintedGlyph from './TintedGlyph';

/** What shows in place of content: why there is none and, as children, what to do next. */
const BlankSlate = ({ icon, title, hint, children }) => (
  <View style={styles.slate}>
    <TintedGlyph icon={icon} size={72} />
    <AppText look="heading" style={styles.centred}>
      {title}
    </AppText>
    {hint && (
      <AppText muted style={styles.centred}>
        {hint}
      </AppText>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  slate: { alignItems: 'center', gap: gaps.snug, paddingVertical: gaps.wide, paddingHorizontal: gaps.usual },
  centred: { textAlign: 'center' },
});

export default BlankSlate;
