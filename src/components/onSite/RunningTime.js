import { StyleSheet, View } from 'react-native';
import { SECOND, toMs } from '#rules/time.js';
import { AppText } from '@components/common';
import { gaps } from '@constants/theme';
import { useNow } from '@hooks/useNow';
import { lengthText, stopwatchText } from '@utils/timeWords';

const RunningTime = ({ job }) => {
  const now = useNow(SECOND);
  return (
    <View accessible role="timer" style={styles.row}>
      <AppText look="title" style={styles.digits}>
        {stopwatchText(now - toMs(job.startedAt))}
      </AppText>
      <AppText look="detail" muted>
        {lengthText(job.durationMin)} booked
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: gaps.tight },
  digits: { fontVariant: ['tabular-nums'] },
});

export default RunningTime;
