import { kmBetween, roughPoint } from '#rules/distance.js';
import { requestExpiresAt } from '#rules/jobStates.js';
import { LIMITS } from '#rules/limits.js';
import { bookedMinutes } from '#rules/price.js';
import { inTurn } from '../db/inTurn.js';
import { Refusal } from '../http/Refusal.js';
import { newJobRow, requireOwnJob } from '../jobs/jobRows.js';
import { jobsInStatus } from '../jobs/listJobs.js';
import { addNotice } from '../notices/notices.js';
import { clashes } from '../requests/clash.js';
import { fitsHours } from '../schedule/fitsHours.js';
import { dateIn } from '../schedule/zones.js';
import { covers, readOffers } from './offers.js';

const broken = (code, message) => new Refusal(422, code, message);

// Measured to the rough point, so that the figure gives away no more than the pin does.
const distanceFromArea = (areas, home) => {
  const covering = areas.filter((area) => covers(area, home));
  if (covering.length === 0) throw broken('outside_area', 'That address is outside this cleaner’s areas.');
  return Math.round(Math.min(...covering.map((area) => kmBetween(area, roughPoint(home)))) * 10) / 10;
};

const chooseFrom = (offer, { packageId, extraIds }) => {
  const packageSnapshot = offer.packages.find(({ id }) => id === packageId);
  if (!packageSnapshot) throw broken('unknown_package', 'This cleaner does not offer that package.');
  const extras = [...new Set(extraIds)].map((extraId) => offer.extras.find(({ id }) => id === extraId));
  if (extras.includes(undefined)) throw broken('unknown_extra', 'This cleaner does not offer that extra.');
  return { packageSnapshot, extras };
};

const checkSlot = async (trx, cleaner, offer, slot) => {
  if (!fitsHours(cleaner.timeZone, offer.availability, slot))
    throw broken('outside_hours', 'That slot is outside this cleaner’s hours.');

  const blocked = await trx
    .selectFrom('blockedDates')
    .select('id')
    .where('cleanerId', '=', cleaner.id)
    .where('date', '=', dateIn(cleaner.timeZone, slot.startAt))
    .executeTakeFirst();
  if (blocked) throw broken('date_blocked', 'This cleaner is not working on that date.');
  if (await clashes(trx, slot))
    throw new Refusal(409, 'slot_clash', 'This cleaner is already booked at that time.');
};

const checkRoom = async (trx, cleanerId, now) => {
  const { count } = await jobsInStatus(trx.selectFrom('jobs'), cleanerId, ['requested'], now)
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirst();
  if (count >= LIMITS.pendingRequests)
    throw new Refusal(409, 'limit_reached', 'This cleaner has too many requests waiting.');
};

/** Books nothing: it makes a request, priced from the cleaner's own rates, for the cleaner to answer. */
export const placeRequest = (context, { cleanerId, extraIds, ...asked }) =>
  inTurn(context.db, cleanerId, async (trx, cleaner) => {
    const now = context.now();
    if (cleaner.status !== 'active') throw broken('not_active', 'This cleaner is not taking requests.');
    if (requestExpiresAt(now, asked.startAt) <= now)
      throw broken('too_soon', 'A request must be more than 2 hours ahead.');

    const [offer] = await readOffers(trx, [cleanerId]);
    const booking = {
      ...asked,
      ...chooseFrom(offer, { ...asked, extraIds }),
      distanceKm: distanceFromArea(offer.areas, asked),
      discountPercent: offer.discounts.find(({ frequency }) => frequency === asked.recurrence)?.percent ?? 0,
    };
    await checkSlot(trx, cleaner, offer, {
      cleanerId,
      startAt: asked.startAt,
      durationMin: bookedMinutes(booking),
    });
    await checkRoom(trx, cleanerId, now);

    const row = newJobRow(context, cleaner, booking);
    await trx.insertInto('jobs').values(row).execute();
    await addNotice(trx, cleaner, { kind: 'request', jobId: row.id, createdAt: now });
    return requireOwnJob(trx, cleanerId, row.id);
  });
