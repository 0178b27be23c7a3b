import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { LIMITS } from './limits.js';
import { priceJob, priceLines } from './price.js';

const [price, rooms] = [fc.nat(LIMITS.price), fc.nat(LIMITS.rooms)];
const anyBooking = fc.record({
  packageSnapshot: fc.record({ baseFee: price, perBedroom: price, perBathroom: price, perKitchen: price }),
  bedrooms: rooms,
  bathrooms: rooms,
  kitchens: rooms,
  extras: fc.array(fc.record({ name: fc.string(), price })),
});

const isRoundedShare = (share, whole, percent) => {
  const hundredthsOver = share * 100 - whole * percent;
  return Number.isInteger(share) && hundredthsOver > -50 && hundredthsOver <= 50;
};

test('the parts of a price always add up, each rounded to the nearest cent with halves up', () => {
  const addsUp = (booking, percent) => {
    const { subtotal, discount, total, platformFee, payout } = priceJob(booking, percent);
    const { packageSnapshot: rates, bedrooms, bathrooms, kitchens, extras } = booking;
    const forRooms =
      bedrooms * rates.perBedroom + bathrooms * rates.perBathroom + kitchens * rates.perKitchen;
    assert.equal(
      subtotal,
      extras.reduce((sum, extra) => sum + extra.price, rates.baseFee + forRooms),
    );
    assert.equal(
      priceLines(booking).reduce((rest, { amount }) => rest - amount, subtotal),
      0,
    );
    assert.deepEqual([total + discount, payout + platformFee], [subtotal, total]);
    assert.ok(isRoundedShare(discount, subtotal, percent) && isRoundedShare(platformFee, total, 15));
  };
  fc.assert(fc.property(anyBooking, fc.nat(50), addsUp), { seed: 2027, numRuns: 2000 });
});

test('a half cent rounds up even where floating point falls just short of it', () => {
  const packageSnapshot = { baseFee: 50, perBedroom: 0, perBathroom: 0, perKitchen: 0 };
  const booking = { packageSnapshot, bedrooms: 1, bathrooms: 0, kitchens: 0, extras: [] };
  assert.equal(priceJob(booking, 29).discount, 15);
});
