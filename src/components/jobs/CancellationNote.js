import { momentText, toMs } from '#rules/time.js';
import { Callout } from '@components/common';

const CancellationNote = ({ job, now }) => {
  const when = momentText(toMs(job.cancelledAt), now, job.utcOffsetMin);
  return job.status === 'cancelled' ? (
    <Callout tone="red" icon="event-busy" text={`${job.customerFirstName} cancelled this job at ${when}.`} />
  ) : (
    <Callout
      tone="blue"
      text={`${job.customerFirstName} tried to cancel at ${when}, after you had started. The job goes on and is paid.`}
    />
  );
};

export default CancellationNote;
