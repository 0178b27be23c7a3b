import { StyleSheet } from 'react-native';
import { gaps } from '@constants/theme';
import AppText from './AppText';

const SectionTitle = ({ children }) => (
  <AppText role="heading" aria-level={2} look="strong" style={styles.title}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  title: { marginTop: gaps.hair, marginHorizontal: gaps.hair },
});

export default SectionTitle;
