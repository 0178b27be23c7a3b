import { moneyText } from '#rules/money.js';
import { priceLines } from '#rules/price.js';
import { AmountRow, Card, Hairline } from '@components/common';
import { counted } from '@utils/counted';
import { RECURRENCE_NAMES } from '@utils/jobWords';
import { memoOnJob } from './memoOnJob';

const lineName = ({ kind, name, count }) => (kind === 'base' ? 'Base fee' : (name ?? counted(count, kind)));

const PriceCard = ({ job }) => {
  const money = (cents) => moneyText(cents, job.currency);
  const lines = priceLines(job).filter(({ kind, amount }) => amount > 0 || kind === 'extra');
  return (
    <Card title="Price breakdown">
      {lines.map((line, index) => (
        <AmountRow key={index} label={lineName(line)} amount={money(line.amount)} />
      ))}
      <Hairline />
      <AmountRow label="Subtotal" amount={money(job.subtotal)} />
      {job.discount > 0 && (
        <AmountRow label={`${RECURRENCE_NAMES[job.recurrence]} discount`} amount={money(-job.discount)} />
      )}
      <AmountRow look="label" label="Total" amount={money(job.total)} />
      <AmountRow label="Platform fee" amount={money(-job.platformFee)} />
      <Hairline />
      <AmountRow look="strong" label="Your payout" amount={money(job.payout)} />
    </Card>
  );
};

// A job's prices never change.
export default memoOnJob(PriceCard, ['id']);
