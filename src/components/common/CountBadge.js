import { StyleSheet, View } from 'react-native';
import { corners, palette } from '@constants/theme';
import AppText from './AppText';

const CountBadge = ({ count, style, ...rest }) =>
  count > 0 && (
    <View style={[styles.badge, style]} {...rest}>
      <AppText look="caption" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 4,
    borderRadius: corners.pill,
    backgroundColor: palette.action,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default CountBadge;
