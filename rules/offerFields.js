import { z } from 'zod';
import { textField } from './fields.js';
import { RECURRENCES } from './jobStates.js';
import { LIMITS } from './limits.js';
import { amountText } from './money.js';

export const FREQUENCIES = RECURRENCES.filter((recurrence) => recurrence !== 'none');
export const PACKAGE_PRICES = ['baseFee', 'perBedroom', 'perBathroom', 'perKitchen'];
export const RADIUS_KM = { min: 1, max: 50 };

export const wholeNumber = (min, max, message) => z.int(message).min(min, message).max(max, message);

const price = wholeNumber(0, LIMITS.price, `A price runs from 0 to ${amountText(LIMITS.price)}.`);
const name = textField(LIMITS.nameLength, 'Enter a name.');

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const packageSchema = z
  .object({
    name,
    baseFee: price,
    perBedroom: price,
    perBathroom: price,
    perKitchen: price,
    minutesPerRoom: wholeNumber(1, 480, 'Enter whole minutes, from 1 to 480.'),
    active: z.boolean(),
  })
  .refine((offer) => PACKAGE_PRICES.some((field) => offer[field] > 0), {
    path: ['baseFee'],
    message: 'Set a base fee or at least one per-room price above 0.',
  });

export const extraSchema = z.object({ name, price, active: z.boolean() });

export const percentField = wholeNumber(0, 50, 'Enter a whole percent, from 0 to 50.');

export const discountsSchema = z.object({
  items: z
    .array(z.object({ frequency: z.enum(FREQUENCIES), percent: percentField }))
    .refine(
      (items) => new Set(items.map(({ frequency }) => frequency)).size === items.length,
      'Give each frequency once.',
    ),
});

const RADIUS_HINT = `Enter a radius from ${RADIUS_KM.min} to ${RADIUS_KM.max} km.`;

export const areaSchema = z.object({
  label: textField(120, 'Search for a suburb or postcode, and choose one.'),
  lat: latitude,
  lng: longitude,
  radiusKm: z.number(RADIUS_HINT).min(RADIUS_KM.min, RADIUS_HINT).max(RADIUS_KM.max, RADIUS_HINT),
});
