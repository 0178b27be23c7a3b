import { sql } from 'kysely';
import { notFound } from '../http/Refusal.js';

/**
 * Runs `work(trx, cleaner)` in a transaction that has this cleaner's records to itself: updating the
 * cleaner's row first makes writers take turns, on both engines and across processes.
 * SQLite has one connection, so `work` must use `trx` only and never wait on a provider.
 */
export const inTurn = (db, cleanerId, work) =>
  db.transaction().execute(async (trx) => {
    const cleaner = await trx
      .updateTable('cleaners')
      .set({ turns: sql`turns + 1` })
      .where('id', '=', cleanerId)
      .returningAll()
      .executeTakeFirst();
    if (!cleaner) throw notFound('cleaner');
    return work(trx, cleaner);
  });

/** Undoes `work` alone if it throws, leaving the rest of the transaction usable. */
export const inSavepoint = async (trx, work) => {
  await sql`savepoint step`.execute(trx);
  try {
    return await work();
  } catch (error) {
    await sql`rollback to savepoint step`.execute(trx);
    throw error;
  } finally {
    await sql`release savepoint step`.execute(trx);
  }
};
