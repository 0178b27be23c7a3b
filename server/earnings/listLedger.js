import { toIso } from '#rules/time.js';
import { readPage } from '../db/readPage.js';

const statusOf = ({ type, availableAt, withdrawalStatus }, now) => {
  if (type === 'withdrawal' && withdrawalStatus === 'paid') return 'paid';
  return type === 'earning' && availableAt > now ? 'pending' : 'available';
};

export const listLedger = ({ db, now }, cleanerId, page) => {
  const entries = db
    .selectFrom('ledger')
    .leftJoin('jobs', 'jobs.id', 'ledger.jobId')
    .leftJoin('withdrawals', 'withdrawals.id', 'ledger.withdrawalId')
    .selectAll('ledger')
    .select(['suburb', 'customerFirstName', 'withdrawals.status as withdrawalStatus'])
    .where('ledger.cleanerId', '=', cleanerId);
  const present = (entry) => ({
    ...entry,
    status: statusOf(entry, now()),
    availableAt: toIso(entry.availableAt),
    createdAt: toIso(entry.createdAt),
  });
  return readPage(entries, { table: 'ledger', by: 'createdAt', ...page, present });
};
