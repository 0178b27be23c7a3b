import { moneyText } from '#rules/money.js';
import { Callout } from '@components/common';
import { unsyncedCompletions, useJobsStore } from '@stores/jobs';
import { counted } from '@utils/counted';

/** Work that only this phone knows of. It stays outside Pending until the server has it. */
const UnsyncedLine = () => {
  const { changes, jobs } = useJobsStore();
  const abouts = [
    ...new Map(unsyncedCompletions(changes, jobs).map(({ action, about }) => [action.jobId, about])).values(),
  ];
  if (abouts.length === 0) return null;
  const total = abouts.reduce((sum, { payout }) => sum + payout, 0);
  return (
    <Callout
      testID="earnings-unsynced"
      tone="amber"
      icon="smartphone"
      text={`Not yet synced: ${moneyText(total, abouts[0].currency)} from ${counted(abouts.length, 'job')}`}
    />
  );
};

export default UnsyncedLine;
