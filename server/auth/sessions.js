import { createHash, randomBytes } from 'node:crypto';
import { SIGN_IN } from '#rules/limits.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { inTurn } from '../db/inTurn.js';
import { Refusal } from '../http/Refusal.js';

export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');

const newToken = () => randomBytes(32).toString('base64url');

const issueAccessToken = async (trx, { cleanerId, refreshHash }, now) => {
  const accessToken = newToken();
  await trx
    .insertInto('accessTokens')
    .values({ hash: hashSecret(accessToken), refreshHash, cleanerId, expiresAt: now + SIGN_IN.accessLife })
    .execute();
  return accessToken;
};

export const openSession = ({ db, now }, cleanerId) =>
  inTurn(db, cleanerId, async (trx) => {
    const refreshToken = newToken();
    const session = {
      cleanerId,
      refreshHash: hashSecret(refreshToken),
      expiresAt: now() + SIGN_IN.refreshLife,
    };
    await trx.insertInto('sessions').values(session).execute();
    return { refreshToken, accessToken: await issueAccessToken(trx, session, now()) };
  });

// The refresh token does not rotate: a lost reply must not sign anyone out.
export const refreshSession = ({ db, now }, refreshToken) =>
  db.transaction().execute(async (trx) => {
    const session = await trx
      .updateTable('sessions')
      .set({ expiresAt: now() + SIGN_IN.refreshLife })
      .where('refreshHash', '=', hashSecret(refreshToken))
      .where('expiresAt', '>', now())
      .returningAll()
      .executeTakeFirst();
    if (!session) throw new Refusal(401, 'signed_out', 'Sign in again.');
    return { accessToken: await issueAccessToken(trx, session, now()) };
  });

export const closeSession = ({ db }, refreshToken) =>
  db.transaction().execute(async (trx) => {
    for (const table of ['sessions', 'accessTokens']) {
      await trx.deleteFrom(table).where('refreshHash', '=', hashSecret(refreshToken)).execute();
    }
  });

const findLiveToken = compiledOnce((db, hash, now) =>
  db.selectFrom('accessTokens').select('cleanerId').where('hash', '=', hash).where('expiresAt', '>', now),
);

export const cleanerIdForToken = async ({ db, now }, accessToken) => {
  const token = await findLiveToken(db, hashSecret(accessToken), now());
  return token?.cleanerId ?? null;
};

export const forgetExpiredSecrets = async ({ db, now }) => {
  await db.deleteFrom('accessTokens').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now()).execute();
  await db
    .deleteFrom('signInCodes')
    .where('windowEndsAt', '<=', now())
    .where('expiresAt', '<=', now())
    .execute();
};
