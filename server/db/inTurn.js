import { CompiledQuery, sql } from 'kysely';
import { notFound } from '../http/Refusal.js';
import { compiledOnce } from './compiledOnce.js';

const takeTurn = compiledOnce((trx, cleanerId) =>
  trx
    .updateTable('cleaners')
    .set({ turns: sql`turns + 1` })
    .where('id', '=', cleanerId)
    .returningAll(),
);

/**
 * Runs `work(trx, cleaner)` in a transaction that has this cleaner's records to itself: updating the
 * cleaner's row first makes writers take turns, on both engines and across processes.
 * SQLite has one connection, so `work` must use `trx` only and never wait on a provider.
 */
export const inTurn = (db, cleanerId, work) =>
  db.transaction().execute(async (trx) => {
    const cleaner = await takeTurn(trx, cleanerId);
    if (!cleaner) throw notFound('cleaner');
    return work(trx, cleaner);
  });

/** Undoes `work` alone if it throws, leaving the rest of the transaction usable. */
export const inSavepoint = async (trx, work) => {
  const run = (command) => trx.executeQuery(CompiledQuery.raw(command));
  await run('savepoint step');
  try {
    return await work();
  } catch (error) {
    await run('rollback to savepoint step');
    throw error;
  } finally {
    await run('release savepoint step');
  }
};
