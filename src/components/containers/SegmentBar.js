import { StyleSheet, View } from 'react-native';
import { ChipSegments } from '@components/common';
import { gaps } from '@constants/theme';

/** Segments that stay put above a screen's scrolling content. */
const SegmentBar = (props) => (
  <View style={styles.bar}>
    <ChipSegments {...props} />
  </View>
);

const styles = StyleSheet.create({
  bar: { paddingHorizontal: gaps.usual, paddingTop: gaps.tight },
});

export default SegmentBar;
