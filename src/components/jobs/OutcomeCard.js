import { earningAvailableAt } from '#rules/jobStates.js';
import { moneyText } from '#rules/money.js';
import { dayText, MINUTE, momentText, timeText, toMs } from '#rules/time.js';
import { AppText, Card, FactRow, Hairline, Stars } from '@components/common';
import { awaitsPayment } from '@utils/jobWords';
import { lengthText } from '@utils/timeWords';

const payoutFact = (job, now) => {
  const payout = moneyText(job.payout, job.currency);
  if (awaitsPayment(job)) return { tone: 'amber', text: 'Payment pending from customer' };
  if (job.paymentStatus !== 'captured') return { text: `${payout} joins your earnings once it is sent` };
  const from = earningAvailableAt(toMs(job.completedAt));
  const when = `${dayText(from, job.utcOffsetMin)}, ${timeText(from, job.utcOffsetMin)}`;
  return { tone: 'green', text: `${payout} available ${from > now ? 'from' : 'since'} ${when}` };
};

/** How a completed job went: its times, note, money and review. */
const OutcomeCard = ({ job, now }) => {
  const [started, completed] = [toMs(job.startedAt), toMs(job.completedAt)];
  const moment = (ms) => momentText(ms, toMs(job.startAt), job.utcOffsetMin);
  const { tone, text } = payoutFact(job, now);
  return (
    <Card title="Job done">
      <FactRow icon="timer">
        Started {moment(started)} · finished {moment(completed)} (
        {lengthText(Math.round((completed - started) / MINUTE))})
      </FactRow>
      <FactRow icon="payments" tone={tone}>
        {text}
      </FactRow>
      {job.completionNote && (
        <FactRow icon="edit-note" selectable>
          {job.completionNote}
        </FactRow>
      )}
      {job.review && (
        <>
          <Hairline />
          <AppText look="label">Review from {job.customerFirstName}</AppText>
          <Stars rating={job.review.rating} />
          {job.review.text !== '' && <AppText>{job.review.text}</AppText>}
        </>
      )}
    </Card>
  );
};

export default OutcomeCard;
