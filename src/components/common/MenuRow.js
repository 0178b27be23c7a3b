import { StyleSheet, View } from 'react-native';
import { gaps, targets } from '@constants/theme';
import Glyph from './Glyph';
import RowWords from './RowWords';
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
      <RowWords icon={icon} tone={tone} title={title} detail={detail} />
      {end}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: targets.usual, flexDirection: 'row', alignItems: 'center', gap: gaps.snug },
});

export default MenuRow;
