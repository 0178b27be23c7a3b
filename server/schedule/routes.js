import { z } from 'zod';
import { BOOKED_STATUSES } from '#rules/jobStates.js';
import { blockedDateSchema, hoursSchema } from '#rules/scheduleFields.js';
import { DAY } from '#rules/time.js';
import { ownedListRoutes } from '../http/ownedListRoutes.js';
import { replacedListRoutes } from '../http/replacedListRoutes.js';
import { jobsInStatus } from '../jobs/listJobs.js';
import { keepEssentials } from '../profile/essentials.js';
import { dateIn } from './zones.js';

const findSameDate = (trx, { cleanerId, date }) =>
  trx
    .selectFrom('blockedDates')
    .selectAll()
    .where('cleanerId', '=', cleanerId)
    .where('date', '=', date)
    .executeTakeFirst();

const countJobsOn = async (trx, cleaner, { date }) => {
  const near = await jobsInStatus(trx.selectFrom('jobs'), cleaner.id, BOOKED_STATUSES)
    .select('startAt')
    .where('listedAt', '>', Date.parse(date) - DAY)
    .where('listedAt', '<', Date.parse(date) + 2 * DAY)
    .execute();
  return {
    jobCount: near.filter(({ startAt }) => dateIn(cleaner.timeZone, startAt) === date).length,
  };
};

export const scheduleRoutes = (app, context) => {
  replacedListRoutes(app, context, {
    path: '/availability',
    table: 'availability',
    schema: hoursSchema,
    order: ['weekday', 'startMin'],
    afterChange: keepEssentials,
  });

  ownedListRoutes(app, context, {
    path: '/blocked-dates',
    table: 'blockedDates',
    noun: 'blocked date',
    schema: blockedDateSchema,
    extraReply: {
      jobCount: z.int().optional().describe('After a write: the booked jobs on that date, which stay'),
    },
    findTwin: findSameDate,
    describe: countJobsOn,
  });
};
