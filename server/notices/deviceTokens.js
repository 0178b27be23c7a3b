import { randomUUID } from 'node:crypto';
import { LIMITS } from '#rules/limits.js';
import { inTurn } from '../db/inTurn.js';

/** A token belongs to whoever signed in on that phone last. Past the limit, a cleaner's oldest give way. */
export const keepDeviceToken = ({ db, now }, cleanerId, { platform, token }) =>
  inTurn(db, cleanerId, async (trx) => {
    const fields = { cleanerId, platform, createdAt: now() };
    const kept = await trx
      .insertInto('deviceTokens')
      .values({ id: randomUUID(), token, ...fields })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(fields))
      .returningAll()
      .executeTakeFirst();
    const others = (query) => query.where('cleanerId', '=', cleanerId).where('id', '!=', kept.id);
    const newest = others(trx.selectFrom('deviceTokens'))
      .select('id')
      .orderBy('createdAt', 'desc')
      .limit(LIMITS.deviceTokens - 1);
    await others(trx.deleteFrom('deviceTokens')).where('id', 'not in', newest).execute();
    return kept;
  });
