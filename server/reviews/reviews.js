import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { toIso } from '#rules/time.js';
import { inTurn } from '../db/inTurn.js';
import { readPage } from '../db/readPage.js';
import { Refusal } from '../http/Refusal.js';
import { isoTime } from '../http/schemas.js';
import { changeJob, requireOwnJob } from '../jobs/jobRows.js';

export const reviewReply = z.object({
  id: z.string(),
  jobId: z.string(),
  cleanerId: z.string(),
  customerFirstName: z.string(),
  rating: z.int(),
  text: z.string(),
  createdAt: isoTime,
});

const presentReview = (review) => ({ ...review, createdAt: toIso(review.createdAt) });

export const addReview = ({ db, now }, { cleanerId, id: jobId }, { rating, text }) =>
  inTurn(db, cleanerId, async (trx, { ratingSum, ratingCount }) => {
    const job = await requireOwnJob(trx, cleanerId, jobId);
    if (job.status !== 'completed')
      throw new Refusal(409, 'wrong_status', 'Only a completed job can be reviewed.');
    if (job.reviewRating) throw new Refusal(409, 'already_reviewed', 'This job already has a review.');

    const review = { id: randomUUID(), cleanerId, jobId, rating, text, createdAt: now() };
    await trx.insertInto('reviews').values(review).execute();
    await trx
      .updateTable('cleaners')
      .set({ ratingSum: ratingSum + rating, ratingCount: ratingCount + 1 })
      .where('id', '=', cleanerId)
      .execute();
    // The review is shown on the job, so phones must see the job as changed.
    await changeJob(trx, job, {});
    return presentReview({ ...review, customerFirstName: job.customerFirstName });
  });

export const listReviews = ({ db }, cleanerId, page) => {
  const reviews = db
    .selectFrom('reviews')
    .innerJoin('jobs', 'jobs.id', 'reviews.jobId')
    .selectAll('reviews')
    .select('customerFirstName')
    .where('reviews.cleanerId', '=', cleanerId);
  return readPage(reviews, { table: 'reviews', by: 'createdAt', ...page, present: presentReview });
};
