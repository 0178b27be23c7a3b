import { randomInt, randomUUID } from 'node:crypto';
import { requestExpiresAt } from '#rules/jobStates.js';
import { bookedMinutes, priceJob } from '#rules/price.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { notFound, Refusal } from '../http/Refusal.js';
import { offsetIn } from '../schedule/zones.js';
import { presentJob } from './presentJob.js';

export const jobsWithReviews = (db) =>
  db
    .selectFrom('jobs')
    .leftJoin('reviews', 'reviews.jobId', 'jobs.id')
    .selectAll('jobs')
    .select(['reviews.rating as reviewRating', 'reviews.text as reviewText']);

export const findOwnJob = compiledOnce((db, cleanerId, id) =>
  jobsWithReviews(db).where('jobs.id', '=', id).where('jobs.cleanerId', '=', cleanerId),
);

export const requireOwnJob = async (db, cleanerId, id) => {
  const job = await findOwnJob(db, cleanerId, id);
  if (!job) throw notFound('job');
  return job;
};

/** Changes a job that was read in this turn, and gives the changed row. */
export const changeJob = async (trx, job, changes) => {
  const versioned = { ...changes, version: job.version + 1 };
  await trx.updateTable('jobs').set(versioned).where('id', '=', job.id).execute();
  return { ...job, ...versioned };
};

export const jobConflict = (context, job, code, message) =>
  new Refusal(409, code, message, { job: presentJob(context, job) });

/** The row of a new request. Prices are fixed here, so that later edits to a package never reach it. */
export const newJobRow = ({ now, settings }, cleaner, { discountPercent, ...booking }) => {
  const { name, baseFee, perBedroom, perBathroom, perKitchen, minutesPerRoom } = booking.packageSnapshot;
  return {
    ...booking,
    ...priceJob(booking, discountPercent),
    id: randomUUID(),
    cleanerId: cleaner.id,
    version: 1,
    status: 'requested',
    contactCode: String(randomInt(100_000, 1_000_000)),
    durationMin: bookedMinutes(booking),
    utcOffsetMin: offsetIn(cleaner.timeZone, booking.startAt),
    listedAt: booking.startAt,
    packageSnapshot: JSON.stringify({ name, baseFee, perBedroom, perBathroom, perKitchen, minutesPerRoom }),
    extras: JSON.stringify(booking.extras.map((extra) => ({ name: extra.name, price: extra.price }))),
    currency: settings.currency,
    createdAt: now(),
    expiresAt: requestExpiresAt(now(), booking.startAt),
    captureAttempt: 0,
  };
};
