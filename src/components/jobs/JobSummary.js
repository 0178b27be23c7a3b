import { moneyText } from '#rules/money.js';
import { Card, CardHead, FactRow, Hairline } from '@components/common';
import { RECURRENCE_NAMES, sizeText, STATUS_LOOKS } from '@utils/jobWords';
import { slotText } from '@utils/timeWords';

const JobSummary = ({ job, status, now }) => (
  <Card>
    <CardHead
      title={job.customerFirstName}
      status={STATUS_LOOKS[status]}
      amount={moneyText(job.payout, job.currency)}
      amountNote="payout"
    />
    <Hairline />
    <FactRow icon="event" look="label">
      {slotText(job, now)}
    </FactRow>
    <FactRow icon="cleaning-services">
      {job.packageSnapshot.name} · {RECURRENCE_NAMES[job.recurrence]}
    </FactRow>
    <FactRow icon="home">{sizeText(job)}</FactRow>
    {job.extras.length > 0 && (
      <FactRow icon="add-circle-outline">Extras: {job.extras.map(({ name }) => name).join(', ')}</FactRow>
    )}
    {job.notes !== '' && (
      <FactRow icon="chat-bubble-outline" selectable>
        {job.notes}
      </FactRow>
    )}
  </Card>
);

export default JobSummary;
