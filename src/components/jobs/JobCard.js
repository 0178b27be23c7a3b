import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { startOpensAt } from '#rules/jobStates.js';
import { moneyText } from '#rules/money.js';
import { DAY, MINUTE, toMs } from '#rules/time.js';
import { Card, CardHead, FactRow, Hairline } from '@components/common';
import { hasSyncLabel, SyncLabel } from '@components/sync';
import { gaps } from '@constants/theme';
import { shownStatus } from '@stores/jobs';
import { awaitsPayment, sizeText, STATUS_LOOKS } from '@utils/jobWords';
import { lengthText, slotText, waitText } from '@utils/timeWords';

/** The one thing about a job that matters right now, if any. */
const highlightOf = (job, status, now) => {
  if (status === 'requested') {
    return {
      icon: 'hourglass-top',
      tone: 'amber',
      text: `Expires in ${waitText(toMs(job.expiresAt) - now)}`,
    };
  }
  if (status === 'accepted' && now >= startOpensAt(toMs(job.startAt))) {
    return { icon: 'play-circle-outline', tone: 'green', text: 'Ready to start' };
  }
  if (status === 'in_progress') {
    const minutes = Math.max(0, Math.floor((now - toMs(job.startedAt)) / MINUTE));
    return {
      icon: 'timer',
      tone: 'blue',
      text: `Running ${lengthText(minutes)} of ${lengthText(job.durationMin)}`,
    };
  }
  return awaitsPayment(job) && { icon: 'schedule', tone: 'amber', text: 'Payment pending from customer' };
};

const JobCard = ({ job, now, onOpen }) => {
  const status = shownStatus(job, now);
  const highlight = highlightOf(job, status, now);
  // Down a long history, "Synced" on every card would only be noise.
  const isSyncNews = hasSyncLabel(job) && (Boolean(job.syncState) || now - toMs(job.syncedAt) < DAY);
  return (
    <Card testID={`job-${job.id}`} onPress={() => onOpen(job.id)}>
      <CardHead
        title={job.suburb}
        status={STATUS_LOOKS[status]}
        amount={moneyText(job.payout, job.currency)}
      />
      <Hairline />
      <View style={styles.facts}>
        <FactRow icon="event" look="label">
          {slotText(job, now)}
        </FactRow>
        <FactRow icon="person-outline">
          {job.packageSnapshot.name} for {job.customerFirstName}
        </FactRow>
        <FactRow icon="home">{sizeText(job)}</FactRow>
        {highlight && (
          <FactRow icon={highlight.icon} tone={highlight.tone}>
            {highlight.text}
          </FactRow>
        )}
      </View>
      {isSyncNews && <SyncLabel job={job} now={now} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  facts: { gap: gaps.tight },
});

export default memo(JobCard);
