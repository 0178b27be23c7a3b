import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { sql } from 'kysely';
import { earningAvailableAt } from '#rules/jobStates.js';
import { compiledOnce } from '../db/compiledOnce.js';

const addToTotal = compiledOnce((trx, cleanerId, amount) =>
  trx
    .updateTable('cleaners')
    .set({ ledgerTotal: sql`"ledgerTotal" + ${amount}` })
    .where('id', '=', cleanerId),
);

/** The only way into the ledger. It keeps the cleaner's running total, so no balance sums the history. */
export const postLedgerEntry = async (trx, entry) => {
  await trx
    .insertInto('ledger')
    .values({ id: randomUUID(), ...entry })
    .execute();
  await addToTotal(trx, entry.cleanerId, entry.amount);
};

const earningsAvailableFrom = (db, cleanerId, from) =>
  db
    .selectFrom('ledger')
    .select(sql`coalesce(sum(amount), 0)`.as('amount'))
    .where('cleanerId', '=', cleanerId)
    .where('availableAt', '>=', from)
    .where('type', '=', 'earning');

/** Pending is worked out from the time, so the hold ends whether or not a sweep has run. */
export const readBalance = async (db, cleanerId, now) => {
  const { ledgerTotal, pending, timeZone } = await db
    .selectFrom('cleaners')
    .select(['ledgerTotal', 'timeZone', earningsAvailableFrom(db, cleanerId, now + 1).as('pending')])
    .where('id', '=', cleanerId)
    .executeTakeFirstOrThrow();
  return { available: ledgerTotal - pending, pending, timeZone };
};

export const readEarnings = async ({ db, now, settings, payments }, cleanerId) => {
  const { available, pending, timeZone } = await readBalance(db, cleanerId, now());
  const today = new TZDate(now(), timeZone);
  const monthStart = new TZDate(today.getFullYear(), today.getMonth(), 1, timeZone).getTime();
  const month = await earningsAvailableFrom(db, cleanerId, earningAvailableAt(monthStart)).executeTakeFirst();
  const unpaid = await db
    .selectFrom('jobs')
    .select(sql`coalesce(sum(payout), 0)`.as('amount'))
    .where('cleanerId', '=', cleanerId)
    .where('captureDueAt', 'is not', null)
    .executeTakeFirst();
  return {
    available,
    pending,
    earnedThisMonth: month.amount,
    awaitingPayment: unpaid.amount,
    currency: settings.currency,
    testMode: Boolean(payments.testMode),
  };
};
