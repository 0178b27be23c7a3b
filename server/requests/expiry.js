import { sql } from 'kysely';
import { inTurn } from '../db/inTurn.js';

const CLEANERS_PER_SWEEP = 500;

/** Records what every read already shows. It takes the cleaner's turn, so it cannot cross an Accept. */
export const expireRequests = async ({ db, now }) => {
  const hasRunOut = (where) => where('status', '=', sql.lit('requested')).and('expiresAt', '<=', now());
  const owners = await db
    .selectFrom('jobs')
    .select('cleanerId')
    .distinct()
    .where(hasRunOut)
    .limit(CLEANERS_PER_SWEEP)
    .execute();
  for (const { cleanerId } of owners) {
    await inTurn(db, cleanerId, (trx) =>
      trx
        .updateTable('jobs')
        .set({ status: 'expired', version: sql`version + 1` })
        .where('cleanerId', '=', cleanerId)
        .where(hasRunOut)
        .execute(),
    );
  }
};
