import { moneyText } from '#rules/money.js';
import { momentText, toMs } from '#rules/time.js';
import { Card, CardHead, FactRow } from '@components/common';
import { nearDayText, phoneOffsetMin } from '@utils/timeWords';

const STATUSES = {
  pending: { label: 'Pending', tone: 'amber', icon: 'schedule' },
  available: { label: 'Cleared', tone: 'green', icon: 'cleaning-services' },
  withdrawal: { label: 'Withdrawn', tone: 'grey', icon: 'account-balance' },
  adjustment: { label: 'Adjustment', tone: 'blue', icon: 'undo' },
  requested: { label: 'Requested', tone: 'amber', icon: 'account-balance' },
  processing: { label: 'Processing', tone: 'blue', icon: 'account-balance' },
  paid: { label: 'Paid', tone: 'green', icon: 'account-balance' },
  failed: { label: 'Failed', tone: 'red', icon: 'error-outline' },
};

const titleOf = ({ type, customerFirstName, suburb, withdrawalId }) => {
  if (type === 'earning') return `${customerFirstName}, ${suburb}`;
  if (type === 'adjustment') return withdrawalId ? 'Withdrawal returned' : 'Balance change';
  return 'To your bank';
};

/** A ledger entry, or a withdrawal, which has no `type`. */
const MoneyCard = ({ record, currency, now, onPress }) => {
  const { type, status, amount, createdAt, availableAt, failureReason } = record;
  const day = (iso) => nearDayText(toMs(iso), now, phoneOffsetMin(toMs(iso)));
  return (
    <Card {...(onPress && { onPress })}>
      <CardHead
        title={titleOf(record)}
        status={STATUSES[type] ?? STATUSES[status]}
        amount={moneyText(amount, currency)}
        amountNote={day(createdAt)}
      />
      {status === 'pending' && (
        <FactRow icon="lock-clock">
          Yours to withdraw from {momentText(toMs(availableAt), now, phoneOffsetMin(toMs(availableAt)))}
        </FactRow>
      )}
      {failureReason && (
        <FactRow icon="undo" tone="red">
          {failureReason} The money is back in your balance.
        </FactRow>
      )}
    </Card>
  );
};

export default MoneyCard;
