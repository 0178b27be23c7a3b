import { z } from 'zod';
import { toIso } from '#rules/time.js';
import { notFound } from '../http/Refusal.js';
import { isoTime } from '../http/schemas.js';
import { isProvisional } from '../jobs/cancellation.js';
import { jobsWithReviews } from '../jobs/jobRows.js';
import { presentJob } from '../jobs/presentJob.js';
import { jobReply } from '../jobs/schemas.js';

export const customerJobReply = jobReply
  .omit({ completionNote: true, dismissedAt: true, syncedAt: true })
  .extend({
    provisional: z.boolean(),
    actions: z.array(z.object({ kind: z.string(), at: isoTime, outcome: z.string() })),
  });

export const requireJob = async (db, id) => {
  const job = await jobsWithReviews(db).where('jobs.id', '=', id).executeTakeFirst();
  if (!job) throw notFound('job');
  return job;
};

/** A job as the customer product sees it: its own address always, every tap, and none of the cleaner's notes. */
export const presentToCustomer = async (context, job) => {
  const actions = await context.db
    .selectFrom('jobActions')
    .select(['kind', 'at', 'outcome'])
    .where('jobId', '=', job.id)
    .orderBy('turn')
    .orderBy('position')
    .execute();
  return {
    ...presentJob(context, job),
    address: job.address,
    lat: job.lat,
    lng: job.lng,
    provisional: isProvisional(job),
    actions: actions.map((action) => ({ ...action, at: toIso(action.at) })),
  };
};
