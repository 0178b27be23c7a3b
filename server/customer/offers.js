import { kmBetween } from '#rules/distance.js';

const PARTS = {
  packages: 'sortOrder',
  extras: 'sortOrder',
  areas: 'sortOrder',
  discounts: 'frequency',
  availability: 'weekday',
};

export const covers = (area, point) => kmBetween(area, point) <= area.radiusKm;

/** What each of these cleaners has on offer, in the same order, with one query a table. */
export const readOffers = async (db, cleanerIds) => {
  const emptyOffer = () => Object.fromEntries(Object.keys(PARTS).map((table) => [table, []]));
  const offers = new Map(cleanerIds.map((id) => [id, emptyOffer()]));
  for (const [table, order] of cleanerIds.length > 0 ? Object.entries(PARTS) : []) {
    const rows = await db
      .selectFrom(table)
      .selectAll()
      .where('cleanerId', 'in', cleanerIds)
      .orderBy(order)
      .execute();
    for (const row of rows) if (row.active !== 0) offers.get(row.cleanerId)[table].push(row);
  }
  return [...offers.values()];
};
