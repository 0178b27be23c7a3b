import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@constants/theme';

const Hairline = () => <View style={styles.line} />;

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: palette.hairline },
});

export default memo(Hairline);
