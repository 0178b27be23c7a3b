import { StyleSheet, View } from 'react-native';
import { momentText, toMs } from '#rules/time.js';
import { ActionButton, AppText, Callout, FactRow, TintedGlyph } from '@components/common';
import { BottomPanel } from '@components/overlays';
import { gaps } from '@constants/theme';
import { useNow } from '@hooks/useNow';
import { useTask } from '@hooks/useTask';
import { dismissChanges, refusedChanges, unsentChanges, useJobsStore } from '@stores/jobs';
import { sendNow } from '@stores/phone';
import { counted } from '@utils/counted';
import { ACTION_NAMES } from '@utils/jobWords';
import RefusalNote from './RefusalNote';

const jobName = ({ about }) => `${about.customerFirstName}, ${about.suburb}`;

const WaitingRow = ({ change, now }) => {
  const { action, about, state, lastProblem } = change;
  const progress = state === 'sending' ? 'Syncing…' : lastProblem;
  return (
    <View style={styles.row}>
      <TintedGlyph icon={action.kind === 'start' ? 'play-arrow' : 'check'} tone="amber" size={36} />
      <View style={styles.words}>
        <AppText look="strong">
          {ACTION_NAMES[action.kind]} · {jobName(change)}
        </AppText>
        <AppText look="detail">Tapped at {momentText(toMs(action.at), now, about.utcOffsetMin)}</AppText>
        {progress && (
          <AppText look="detail" muted>
            {progress}
          </AppText>
        )}
      </View>
    </View>
  );
};

/** Every tap that is still on the phone. */
const ChangesPanel = ({ onClose }) => {
  const { changes, damagedIds } = useJobsStore();
  const now = useNow();
  const [send, isSending] = useTask(sendNow);
  const [dismissDamaged] = useTask(() => dismissChanges(damagedIds));
  const [unsent, refused] = [unsentChanges(changes), refusedChanges(changes)];
  const refusedJobIds = [...new Set(refused.map(({ action }) => action.jobId))];

  return (
    <BottomPanel title="Waiting changes" onClose={onClose}>
      {refusedJobIds.map((jobId) => {
        const forJob = refused.filter(({ action }) => action.jobId === jobId);
        return <RefusalNote key={jobId} title={`Needs attention · ${jobName(forJob[0])}`} changes={forJob} />;
      })}
      {damagedIds.length > 0 && (
        <Callout
          tone="red"
          icon="error-outline"
          text={`${counted(damagedIds.length, 'saved change')} could not be read. Check your jobs, and tap Start or Complete again where one is behind.`}
        >
          <ActionButton kind="outline" label="Dismiss" onPress={dismissDamaged} />
        </Callout>
      )}
      {unsent.map((change) => (
        <WaitingRow key={change.action.actionId} change={change} now={now} />
      ))}
      <FactRow icon={unsent.length > 0 ? 'smartphone' : 'cloud-done'}>
        {unsent.length > 0
          ? 'These are safe on this phone, with the times you tapped. They send by themselves when there is signal.'
          : 'Nothing is waiting to be sent.'}
      </FactRow>
      {unsent.length > 0 && <ActionButton label="Send now" busy={isSending} onPress={send} />}
    </BottomPanel>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: gaps.snug },
  words: { flex: 1 },
});

export default ChangesPanel;
