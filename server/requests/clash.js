import { sql } from 'kysely';
import { BOOKED_STATUSES } from '#rules/jobStates.js';
import { MINUTE } from '#rules/time.js';
import { jobsInStatus } from '../jobs/listJobs.js';

/** Whether a slot overlaps a booked job. Back-to-back jobs do not. */
export const clashes = async (trx, { cleanerId, startAt, durationMin }) => {
  const other = await jobsInStatus(trx.selectFrom('jobs'), cleanerId, BOOKED_STATUSES)
    .select('id')
    .where('listedAt', '<', startAt + durationMin * MINUTE)
    .where(sql`"startAt" + cast("durationMin" as bigint) * ${sql.lit(MINUTE)}`, '>', startAt)
    .limit(1)
    .executeTakeFirst();
  return Boolean(other);
};
