import { z } from 'zod';
import { OPEN_STATUSES } from '#rules/jobStates.js';
import {
  areaSchema,
  discountsSchema,
  extraSchema,
  PACKAGE_PRICES,
  packageSchema,
} from '#rules/offerFields.js';
import { ownedListRoutes } from '../http/ownedListRoutes.js';
import { Refusal } from '../http/Refusal.js';
import { replacedListRoutes } from '../http/replacedListRoutes.js';
import { pageOf } from '../http/schemas.js';
import { jobsInStatus } from '../jobs/listJobs.js';
import { keepEssentials } from '../profile/essentials.js';

const searchSchema = {
  querystring: z.object({ q: z.string().max(200).default('') }),
  response: { 200: pageOf(z.object({ label: z.string(), lat: z.number(), lng: z.number() })) },
};

/** What a cleaner offers: packages, extras, discounts and areas. */
export const offerRoutes = (app, context) => {
  const refuseIfBooked = async (trx, { id, cleanerId }) => {
    const open = await jobsInStatus(trx.selectFrom('jobs'), cleanerId, OPEN_STATUSES, context.now())
      .select('id')
      .where('packageId', '=', id)
      .limit(1)
      .executeTakeFirst();
    if (open)
      throw new Refusal(409, 'package_in_use', 'An open job uses this package, so it cannot be deleted yet.');
  };

  ownedListRoutes(app, context, {
    path: '/packages',
    table: 'packages',
    noun: 'package',
    schema: packageSchema,
    defaults: { ...Object.fromEntries(PACKAGE_PRICES.map((name) => [name, 0])), active: true },
    beforeDelete: refuseIfBooked,
    afterChange: keepEssentials,
  });

  ownedListRoutes(app, context, {
    path: '/extras',
    table: 'extras',
    noun: 'extra',
    schema: extraSchema,
    defaults: { active: true },
  });

  ownedListRoutes(app, context, {
    path: '/areas',
    table: 'areas',
    noun: 'area',
    schema: areaSchema,
    afterChange: keepEssentials,
  });

  replacedListRoutes(app, context, {
    path: '/discounts',
    table: 'discounts',
    schema: discountsSchema,
    order: ['frequency'],
  });

  app.get('/geo/search', { schema: searchSchema }, async ({ query }) => ({
    items: context.places.search(query.q),
    nextCursor: null,
  }));
};
