import { MINUTE } from '#rules/time.js';
import { inTurn } from '../db/inTurn.js';
import { postLedgerEntry } from '../earnings/ledger.js';
import { askProvider } from '../payments/askProvider.js';

const SWEEP_BATCH = 100;
const ASK_AGAIN_AFTER = MINUTE;

// `checkAt` is cleared with the outcome, so of two racing workers only one can finish a withdrawal.
const updateUnfinished = (db, id, changes) =>
  db
    .updateTable('withdrawals')
    .set(changes)
    .where('id', '=', id)
    .where('checkAt', 'is not', null)
    .returning('id')
    .executeTakeFirst();

/** Only the provider's definite failure returns the money. Anything unclear is asked again with the same key. */
const sendPayout = async (context, { id, cleanerId, amount, payoutAccountId }) => {
  const { db, now, settings } = context;
  if (!(await updateUnfinished(db, id, { status: 'processing', checkAt: now() + ASK_AGAIN_AFTER }))) return;

  const request = { key: `payout:${id}`, accountId: payoutAccountId, amount, currency: settings.currency };
  const { status, reference: providerRef = null, reason } = await askProvider(context, 'payout', request);
  if (status === 'processing') await updateUnfinished(db, id, { providerRef });
  if (status !== 'paid' && status !== 'failed') return;

  await inTurn(db, cleanerId, async (trx) => {
    const failureReason = status === 'failed' ? (reason ?? 'The payout failed.') : null;
    const isFirst = await updateUnfinished(trx, id, { status, providerRef, failureReason, checkAt: null });
    if (!isFirst || status === 'paid') return;
    await postLedgerEntry(trx, {
      cleanerId,
      withdrawalId: id,
      type: 'adjustment',
      amount,
      availableAt: now(),
      createdAt: now(),
    });
  });
};

export const sendDuePayouts = async (context, dueBy) => {
  const due = await context.db
    .selectFrom('withdrawals')
    .innerJoin('cleaners', 'cleaners.id', 'withdrawals.cleanerId')
    .select(['withdrawals.id', 'cleanerId', 'amount', 'payoutAccountId'])
    .where('checkAt', '<=', dueBy)
    .orderBy('checkAt')
    .limit(SWEEP_BATCH)
    .execute();
  await Promise.all(
    due.map((withdrawal) => context.chores.run('payout', () => sendPayout(context, withdrawal))),
  );
};
