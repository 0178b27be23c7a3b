import { randomUUID } from 'node:crypto';
import { startOpensAt } from '#rules/jobStates.js';
import { DAY, MINUTE } from '#rules/time.js';
import { inTurn } from '../db/inTurn.js';
import { newJobRow, requireOwnJob } from '../jobs/jobRows.js';
import { capturePayment } from '../payments/capture.js';
import { authorizeHold } from '../payments/holds.js';
import { SAMPLE_EXTRA, SAMPLE_PACKAGE, SAMPLE_WEEKLY_PERCENT } from './sampleCleaner.js';

const SAMPLE_BOOKING = {
  customerId: 'sample-customer',
  customerFirstName: 'Alex',
  address: '12 Example Street, Surry Hills NSW 2010',
  suburb: 'Surry Hills',
  lat: -33.8861,
  lng: 151.2111,
  distanceKm: 2.2,
  bedrooms: 2,
  bathrooms: 1,
  kitchens: 1,
  packageSnapshot: SAMPLE_PACKAGE,
  extras: [SAMPLE_EXTRA],
  recurrence: 'weekly',
  notes: 'The key is in the lockbox by the side gate.',
};

const fieldsImpliedBy = (status, row, now) => {
  const held = { holdKey: `hold:${randomUUID()}`, paymentStatus: 'authorized' };
  const startedAt = Math.min(row.startAt, now);
  const completedAt = Math.min(startedAt + row.durationMin * MINUTE, now);
  const implied = {
    requested: { expiresAt: row.expiresAt > now ? row.expiresAt : now + DAY },
    expired: { expiresAt: Math.min(row.expiresAt, now) },
    accepted: held,
    cancelled: { ...held, paymentStatus: 'released', cancelledAt: Math.min(startOpensAt(row.startAt), now) },
    in_progress: { ...held, startedAt },
    completed: { ...held, startedAt, completedAt, captureDueAt: now },
  };
  return implied[status];
};

/**
 * Inserts a job in any status, with the hold, capture and earning that status implies, and gives its row.
 * `fields` replace the sample's own; times are milliseconds. For the demo and the stand-in only.
 */
export const addSampleJob = async (context, { cleanerId, status, startAt, ...fields }) => {
  const { db, now } = context;
  const { packageSnapshot, extras, ...columns } = fields;
  const job = await inTurn(db, cleanerId, async (trx, cleaner) => {
    const offered = await trx
      .selectFrom('packages')
      .select('id')
      .where('cleanerId', '=', cleanerId)
      .executeTakeFirst();
    const booking = { ...SAMPLE_BOOKING, packageId: offered?.id ?? randomUUID(), startAt, ...fields };
    const discountPercent = booking.recurrence === 'weekly' ? SAMPLE_WEEKLY_PERCENT : 0;
    const request = newJobRow(context, cleaner, { ...booking, discountPercent });
    const row = { ...request, status, ...fieldsImpliedBy(status, request, now()), ...columns };
    await trx
      .insertInto('jobs')
      .values({ ...row, listedAt: row.completedAt ?? startAt })
      .execute();
    return requireOwnJob(trx, cleanerId, row.id);
  });
  if (job.paymentStatus === 'authorized') await authorizeHold(context, job, job.holdKey);
  return status === 'completed' && job.paymentStatus !== 'failed' ? capturePayment(context, job) : job;
};
