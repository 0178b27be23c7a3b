import { StyleSheet, View } from 'react-native';
import { gaps, targets } from '@constants/theme';
import AppText from './AppText';
import Glyph from './Glyph';
import TintedGlyph from './TintedGlyph';
import Touch from './Touch';

/** A tinted icon, a title over a detail, and a chevron if it opens something, or else `end`. */
const MenuRow = ({
  icon,
  tone,
  title,
  detail,
  onPress,
  end = onPress && <Glyph name="chevron-right" size={24} />,
}) => {
  const Row = onPress ? Touch : View;
  return (
    <Row style={styles.row} {...(onPress && { onPress })}>
      <TintedGlyph icon={icon} tone={tone} size={40} />
      <View style={styles.words}>
        <AppText look="strong">{title}</AppText>
        {detail && (
          <AppText look="detail" muted>
            {detail}
          </AppText>
        )}
      </View>
      {end}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: targets.usual, flexDirection: 'row', alignItems: 'center', gap: gaps.snug },
  words: { flex: 1 },
});

export default MenuRow;
