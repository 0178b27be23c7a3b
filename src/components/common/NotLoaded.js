import { ActivityIndicator, StyleSheet } from 'react-native';
import { gaps, palette } from '@constants/theme';
import { useTask } from '@hooks/useTask';
import ActionButton from './ActionButton';
import BlankSlate from './BlankSlate';

/** Stands in for data that is not on the phone yet: a spinner, or the `problem` with a way to try again. */
const NotLoaded = ({ problem, onRetry }) => {
  const [retry, isBusy] = useTask(onRetry);
  if (!problem)
    return (
      <ActivityIndicator
        accessibilityLabel="Loading"
        size="large"
        color={palette.frame}
        style={styles.spinner}
      />
    );
  return (
    <BlankSlate icon="cloud-off" title="Not on this phone yet" hint={problem.message}>
      <ActionButton kind="outline" label="Try again" busy={isBusy} onPress={retry} />
    </BlankSlate>
  );
};

const styles = StyleSheet.create({
  spinner: { padding: gaps.wide * 2 },
});

export default NotLoaded;
