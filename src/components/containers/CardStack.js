import { ScrollView, StyleSheet } from 'react-native';
import { gaps } from '@constants/theme';

/** A screen's few cards, scrolling. */
const CardStack = ({ children }) => (
  <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { padding: gaps.usual, gap: gaps.snug },
});

export default CardStack;
