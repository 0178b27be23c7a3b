import { randomUUID } from 'node:crypto';
import { amountProblem, ONE_AT_A_TIME, UNFINISHED_WITHDRAWALS } from '#rules/withdrawal.js';
import { inTurn } from '../db/inTurn.js';
import { postLedgerEntry, readBalance } from '../earnings/ledger.js';
import { Refusal } from '../http/Refusal.js';
import { readCleaner } from '../profile/presentProfile.js';
import { withBankChecked } from './bankAccount.js';

/** Debits the balance at once; the sweep sends the money. Repeating an `actionId` changes nothing. */
export const requestWithdrawal = async (context, cleanerId, { amount, actionId = randomUUID() }) => {
  const { db, now } = context;
  const { payoutReady } = await withBankChecked(context, await readCleaner(db, cleanerId));

  return inTurn(db, cleanerId, async (trx) => {
    const own = trx.selectFrom('withdrawals').selectAll().where('cleanerId', '=', cleanerId);
    const earlier = await own.where('actionId', '=', actionId).executeTakeFirst();
    if (earlier?.amount === amount) return earlier;
    if (earlier) throw new Refusal(409, 'action_reused', 'That actionId belongs to another withdrawal.');

    if (await own.where('status', 'in', UNFINISHED_WITHDRAWALS).executeTakeFirst()) {
      throw new Refusal(409, 'withdrawal_in_progress', ONE_AT_A_TIME);
    }
    const problem = amountProblem(amount, (await readBalance(trx, cleanerId, now())).available);
    if (problem)
      throw new Refusal(422, problem.code, problem.message, { fields: { amount: problem.message } });
    if (!payoutReady) throw new Refusal(409, 'no_payout_account', 'Connect a bank account first.');

    const createdAt = now();
    const withdrawal = await trx
      .insertInto('withdrawals')
      .values({
        id: randomUUID(),
        cleanerId,
        actionId,
        amount,
        status: 'requested',
        createdAt,
        checkAt: createdAt,
      })
      .returningAll()
      .executeTakeFirst();
    await postLedgerEntry(trx, {
      cleanerId,
      withdrawalId: withdrawal.id,
      type: 'withdrawal',
      amount: -amount,
      availableAt: createdAt,
      createdAt,
    });
    return withdrawal;
  });
};
