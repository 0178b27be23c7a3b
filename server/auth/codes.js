import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { SIGN_IN } from '#rules/limits.js';
import { MINUTE, SECOND } from '#rules/time.js';
import { Refusal } from '../http/Refusal.js';
import { hashSecret } from './sessions.js';

const hashCode = (email, code) => hashSecret(`${email} ${code}`);

const storeCode = ({ db, now }, email, code) =>
  db.transaction().execute(async (trx) => {
    const emptyWindow = { sent: 0, windowEndsAt: now() + SIGN_IN.codeWindow };
    // The upsert locks the row, so that two processes count against one limit.
    const held = await trx
      .insertInto('signInCodes')
      .values({ email, expiresAt: 0, tries: 0, ...emptyWindow })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returningAll()
      .executeTakeFirst();
    const { sent, windowEndsAt } = held.windowEndsAt > now() ? held : emptyWindow;
    if (sent >= SIGN_IN.codesPerWindow) {
      const wait = windowEndsAt - now();
      throw new Refusal(
        429,
        'too_many_codes',
        `Too many codes. Try again in ${Math.ceil(wait / MINUTE)} min.`,
        {
          retryAfter: Math.ceil(wait / SECOND),
        },
      );
    }
    const expiresAt = now() + SIGN_IN.codeLife;
    await trx
      .updateTable('signInCodes')
      .set({ codeHash: hashCode(email, code), expiresAt, tries: 0, sent: sent + 1, windowEndsAt })
      .where('email', '=', email)
      .execute();
  });

export const sendCode = async (context, email) => {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await storeCode(context, email, code);
  await context.mail.sendSignInCode({ email, code });
};

const refuseCode = (code, message) => new Refusal(400, code, message, { fields: { code: message } });

/** Spends one try, and the code itself if it is right, in a single statement so that racing tries all count. */
export const redeemCode = async ({ db, now }, email, code) => {
  const attempt = await db
    .updateTable('signInCodes')
    .set({ tries: sql`tries + 1`, codeHash: sql`nullif("codeHash", ${hashCode(email, code)})` })
    .where('email', '=', email)
    .where('codeHash', 'is not', null)
    .where('expiresAt', '>', now())
    .where('tries', '<', SIGN_IN.triesPerCode)
    .returning('codeHash')
    .executeTakeFirst();
  if (!attempt) throw refuseCode('code_expired', 'That code has expired. Ask for a new one.');
  if (attempt.codeHash !== null)
    throw refuseCode('wrong_code', 'That code is wrong. Check it and try again.');
};
