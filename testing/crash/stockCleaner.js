import { randomUUID } from 'node:crypto';
import { openSession } from '#server/auth/sessions.js';
import { inTurn } from '#server/db/inTurn.js';
import { postLedgerEntry } from '#server/earnings/ledger.js';
import { addSampleCleaner } from '#server/samples/sampleCleaner.js';
import { addSampleJob } from '#server/samples/sampleJob.js';

export const OPENING_BALANCE = 1_000_000;

/** A signed-in cleaner with a bank account, money to withdraw and `jobCount` jobs that can start now. */
export const stockCleaner = async ({ db, payments }, jobCount) => {
  const context = { db, payments, now: Date.now, settings: { currency: 'AUD' }, log: console };
  const email = `${randomUUID()}@example.com`;
  const { cleanerId } = await addSampleCleaner(context, { email });
  const now = Date.now();
  await inTurn(db, cleanerId, async (trx) => {
    const linked = { payoutReady: 1, payoutAccountId: cleanerId };
    await trx.updateTable('cleaners').set(linked).where('id', '=', cleanerId).execute();
    const entry = {
      cleanerId,
      type: 'adjustment',
      amount: OPENING_BALANCE,
      availableAt: now,
      createdAt: now,
    };
    await postLedgerEntry(trx, entry);
  });
  const jobs = [];
  while (jobs.length < jobCount)
    jobs.push(await addSampleJob(context, { cleanerId, status: 'accepted', startAt: now }));
  return { cleanerId, email, jobs, accessIssuedAt: now, ...(await openSession(context, cleanerId)) };
};
