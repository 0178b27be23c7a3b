import { StyleSheet, View } from 'react-native';
import { palette } from '@constants/theme';
import Glyph from './Glyph';

const Stars = ({ rating }) => (
  <View accessible role="img" aria-label={`${rating} out of 5 stars`} style={styles.row}>
    {[1, 2, 3, 4, 5].map((place) => (
      <Glyph key={place} name={place <= Math.round(rating) ? 'star' : 'star-border'} color={palette.star} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});

export default Stars;
