import { useState } from 'react';
import { SECOND, toMs } from '#rules/time.js';
import { ActionButton, ButtonRow, FactRow } from '@components/common';
import { useNow } from '@hooks/useNow';
import { useTask } from '@hooks/useTask';
import { acceptJob, declineJob } from '@stores/jobs';
import { stopwatchText } from '@utils/timeWords';
import { toastDone } from '@utils/toasts';
import ReasonPanel from './ReasonPanel';

const Countdown = ({ until }) => (
  <FactRow role="timer" icon="hourglass-top" tone="amber">
    Expires in {stopwatchText(until - useNow(SECOND))}
  </FactRow>
);

const RequestControls = ({ job, onDone }) => {
  const [isAskingReason, setAskingReason] = useState(false);
  const [accept, isAccepting] = useTask(async () => {
    await acceptJob(job.id);
    toastDone('Booked. It is now in Upcoming.');
  });
  const [decline, isDeclining] = useTask(async () => {
    await declineJob(job.id);
    setAskingReason(true);
  });

  if (job.status === 'declined') {
    return (
      <>
        <ActionButton
          kind="outline"
          label={job.declineReason ? 'Change the reason' : 'Add a reason'}
          onPress={() => setAskingReason(true)}
        />
        {isAskingReason && <ReasonPanel job={job} onDone={onDone} onClose={() => setAskingReason(false)} />}
      </>
    );
  }
  return (
    <>
      <Countdown until={toMs(job.expiresAt)} />
      <ButtonRow>
        <ActionButton
          tall
          kind="outline"
          label="Decline"
          busy={isDeclining}
          held={isAccepting}
          onPress={decline}
        />
        <ActionButton tall label="Accept" busy={isAccepting} held={isDeclining} onPress={accept} />
      </ButtonRow>
    </>
  );
};

export default RequestControls;
