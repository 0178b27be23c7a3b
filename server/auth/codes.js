import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { SIGN_IN } from '#rules/limits.js';
import { MINUTE, SECOND } from '#rules/time.js';
import { Refusal } from '../http/Refusal.js';
import { hashSecret } from './sessions.js';

const hashCode = (email, code) => hashSecret(`${email} ${code}`);

/** Takes one code from the email's allowance, and gives the end of the window it was counted in. */
const spendAllowance = ({ db, now }, email) =>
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
    await trx
      .updateTable('signInCodes')
      .set({ sent: sent + 1, windowEndsAt })
      .where('email', '=', email)
      .execute();
    return windowEndsAt;
  });

const refundAllowance = ({ db }, email, windowEndsAt) =>
  db
    .updateTable('signInCodes')
    .set({ sent: sql`sent - 1` })
    .where('email', '=', email)
    .where('windowEndsAt', '=', windowEndsAt)
    .execute();

const storeCode = ({ db, now }, email, code, windowEndsAt) => {
  const fresh = { codeHash: hashCode(email, code), expiresAt: now() + SIGN_IN.codeLife, tries: 0 };
  // A sweep may have removed the row while the mail was going out.
  return db
    .insertInto('signInCodes')
    .values({ email, sent: 0, windowEndsAt, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
};

/** A code counts only once it is mailed, so a failed send costs no allowance and buys no new tries. */
export const sendCode = async (context, email) => {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const windowEndsAt = await spendAllowance(context, email);
  try {
    await context.mail.sendSignInCode({ email, code });
  } catch (error) {
    context.log.error({ err: error }, 'sign-in mail was not sent');
    await refundAllowance(context, email, windowEndsAt);
    throw new Refusal(503, 'mail_unavailable', 'We could not email a code to that address. Try again soon.');
  }
  await storeCode(context, email, code, windowEndsAt);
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
