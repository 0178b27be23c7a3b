import { StyleSheet, View } from 'react-native';
import { corners, gaps, tones } from '@constants/theme';
import AppText from './AppText';

const StatusPill = ({ label, tone, style }) => (
  <View style={[styles.pill, { backgroundColor: tones[tone].tint }, style]}>
    <AppText look="caption" color={tones[tone].ink}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    borderRadius: corners.pill,
    paddingHorizontal: gaps.tight,
    paddingVertical: 3,
  },
});

export default StatusPill;
