import { sql } from 'kysely';
import { z } from 'zod';
import { readPage } from '../db/readPage.js';
import { jobReply } from '../jobs/schemas.js';
import { presentProfile, profileReply } from '../profile/presentProfile.js';
import { covers, readOffers } from './offers.js';

// A little under the true figure, so that the box is never smaller than the circle.
const KM_PER_DEGREE = 105;

export const listedCleanerReply = profileReply
  .pick({
    id: true,
    displayName: true,
    bio: true,
    photoUrl: true,
    timeZone: true,
    currency: true,
    ratingAvg: true,
    ratingCount: true,
  })
  .extend({
    packages: z.array(jobReply.shape.packageSnapshot.extend({ id: z.string() })),
    extras: z.array(jobReply.shape.extras.element.extend({ id: z.string() })),
    discounts: z.array(z.object({ frequency: z.string(), percent: z.int() })),
    availability: z.array(z.object({ weekday: z.int(), startMin: z.int(), endMin: z.int() })),
  });

/** The database narrows by the box around each area and the circle is checked here, so a page may be short. */
export const findCleaners = async (context, { lat, lng, cursor, limit }) => {
  const { db } = context;
  const kmPerDegreeEast = KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  const boxedArea = db
    .selectFrom('areas')
    .select('areas.id')
    .whereRef('areas.cleanerId', '=', 'cleaners.id')
    .where(sql`abs(lat - ${lat}) * ${KM_PER_DEGREE} <= "radiusKm"`)
    .where(sql`(180 - abs(180 - abs(lng - ${lng}))) * ${kmPerDegreeEast} <= "radiusKm"`);
  const nearby = db
    .selectFrom('cleaners')
    .selectAll()
    .where('status', '=', 'active')
    .where(({ exists }) => exists(boxedArea));
  const present = (cleaner) => presentProfile(context, cleaner);
  const { items, nextCursor } = await readPage(nearby, {
    table: 'cleaners',
    by: 'createdAt',
    newestFirst: false,
    cursor,
    limit,
    present,
  });

  const offers = await readOffers(
    db,
    items.map(({ id }) => id),
  );
  const listed = items.map((cleaner, index) => ({ ...cleaner, ...offers[index] }));
  return {
    items: listed.filter(({ areas }) => areas.some((area) => covers(area, { lat, lng }))),
    nextCursor,
  };
};
