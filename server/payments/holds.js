import { within } from '../chores.js';
import { askProvider } from './askProvider.js';

const RELEASE_WAIT = 1000;
const SWEEP_BATCH = 100;

export const authorizeHold = (context, job, holdKey) =>
  askProvider(context, 'authorize', {
    holdKey,
    jobId: job.id,
    customerId: job.customerId,
    amount: job.total,
    currency: job.currency,
  });

/** Records a hold that no job needs, so that it is released even if this process dies first. */
export const loosenHold = (db, { holdKey, cleanerId }, releaseAt) =>
  db.insertInto('looseHolds').values({ holdKey, cleanerId, releaseAt }).execute();

const release = (context, holdKey) =>
  context.chores.run('release', async () => {
    const { status } = await askProvider(context, 'release', { holdKey });
    if (status === 'released')
      await context.db.deleteFrom('looseHolds').where('holdKey', '=', holdKey).execute();
  });

/** Releases a loosened hold, waiting only briefly for the provider. */
export const releaseHold = (context, holdKey) => within(RELEASE_WAIT, release(context, holdKey));

export const releaseLooseHolds = async (context) => {
  const due = await context.db
    .selectFrom('looseHolds')
    .select('holdKey')
    .where('releaseAt', '<=', context.now())
    .orderBy('releaseAt')
    .limit(SWEEP_BATCH)
    .execute();
  await Promise.all(due.map(({ holdKey }) => release(context, holdKey)));
};
