import { StyleSheet, View } from 'react-native';
import { cardShadow, corners, gaps, palette } from '@constants/theme';
import AppText from './AppText';
import Touch from './Touch';

const Card = ({ title, style, children, ...rest }) => {
  const Surface = rest.onPress ? Touch : View;
  return (
    <Surface style={[styles.card, style]} {...rest}>
      {title && (
        <AppText look="strong" role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      {children}
    </Surface>
  );
};

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderRadius: corners.card,
    padding: gaps.usual,
    gap: gaps.snug,
    boxShadow: cardShadow,
  },
});

export default Card;
