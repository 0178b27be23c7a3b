const PLATFORM_FEE_PERCENT = 15;

// Integer arithmetic, so that halves round up with no floating-point drift.
const percentOf = (cents, percent) => Math.floor((cents * percent + 50) / 100);

/** The lines that make up a job's subtotal. */
export const priceLines = ({ packageSnapshot, bedrooms, bathrooms, kitchens, extras }) => [
  { kind: 'base', count: 1, amount: packageSnapshot.baseFee },
  { kind: 'bedroom', count: bedrooms, amount: bedrooms * packageSnapshot.perBedroom },
  { kind: 'bathroom', count: bathrooms, amount: bathrooms * packageSnapshot.perBathroom },
  { kind: 'kitchen', count: kitchens, amount: kitchens * packageSnapshot.perKitchen },
  ...extras.map(({ name, price }) => ({ kind: 'extra', name, count: 1, amount: price })),
];

export const priceJob = (booking, discountPercent) => {
  const subtotal = priceLines(booking).reduce((sum, line) => sum + line.amount, 0);
  const discount = percentOf(subtotal, discountPercent);
  const total = subtotal - discount;
  const platformFee = percentOf(total, PLATFORM_FEE_PERCENT);
  return { subtotal, discount, total, platformFee, payout: total - platformFee };
};

export const bookedMinutes = ({ packageSnapshot, bedrooms, bathrooms, kitchens }) =>
  (bedrooms + bathrooms + kitchens) * packageSnapshot.minutesPerRoom;
