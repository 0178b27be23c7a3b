import { randomUUID } from 'node:crypto';
import { findOrCreateCleaner } from '../auth/accounts.js';
import { inTurn } from '../db/inTurn.js';

export const SAMPLE_PACKAGE = {
  name: 'Standard clean',
  baseFee: 2000,
  perBedroom: 1500,
  perBathroom: 2000,
  perKitchen: 2500,
  minutesPerRoom: 30,
};
export const SAMPLE_EXTRA = { name: 'Fridge', price: 3000 };
export const SAMPLE_WEEKLY_PERCENT = 10;

/** An active cleaner who is open all week around central Sydney. For the demo and the stand-in only. */
export const addSampleCleaner = async (
  context,
  { email, timeZone = 'UTC', displayName = 'Sample Cleaner' },
) => {
  const { cleaner } = await findOrCreateCleaner(context, email);
  const owned = (row) => ({ id: randomUUID(), cleanerId: cleaner.id, ...row });
  const rows = {
    packages: owned({ ...SAMPLE_PACKAGE, active: 1, sortOrder: 0 }),
    extras: owned({ ...SAMPLE_EXTRA, active: 1, sortOrder: 0 }),
    discounts: owned({ frequency: 'weekly', percent: SAMPLE_WEEKLY_PERCENT }),
    areas: owned({ label: 'Sydney NSW 2000', lat: -33.87, lng: 151.21, radiusKm: 20, sortOrder: 0 }),
    availability: [0, 1, 2, 3, 4, 5, 6].map((weekday) => owned({ weekday, startMin: 0, endMin: 1440 })),
  };
  await inTurn(context.db, cleaner.id, async (trx) => {
    await trx
      .updateTable('cleaners')
      .set({ status: 'active', onboardingStep: 4, timeZone, displayName, phone: '0491 570 156' })
      .where('id', '=', cleaner.id)
      .execute();
    for (const [table, values] of Object.entries(rows)) {
      await trx.deleteFrom(table).where('cleanerId', '=', cleaner.id).execute();
      await trx.insertInto(table).values(values).execute();
    }
  });
  return { cleanerId: cleaner.id, packageId: rows.packages.id, extraId: rows.extras.id };
};
