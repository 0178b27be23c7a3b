import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import TintedGlyph from './TintedGlyph';

/** The start of a grouped row: a tinted icon, if any, and a title over a detail. */
const RowWords = ({ icon, tone, title, detail }) => (
  <>
    {icon && <TintedGlyph icon={icon} tone={tone} size={40} />}
    <View style={styles.words}>
      <AppText look="strong">{title}</AppText>
      {detail && (
        <AppText look="detail" muted>
          {detail}
        </AppText>
      )}
    </View>
  </>
);

const styles = StyleSheet.create({
  words: { flex: 1 },
});

export default RowWords;
