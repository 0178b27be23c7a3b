import { z } from 'zod';
import { JOB_STATUSES, RECURRENCES } from '#rules/jobStates.js';
import { errorReply, isoTime } from '../http/schemas.js';

const cents = z.int();
const time = isoTime.meta({ format: 'date-time' });
const optionalTime = time.nullable();

export const jobReply = z.object({
  id: z.string(),
  cleanerId: z.string(),
  version: z.int(),
  status: z.enum(JOB_STATUSES),
  customerId: z.string(),
  customerFirstName: z.string(),
  contact: z.object({ phone: z.string(), code: z.string() }).optional(),
  startAt: time,
  durationMin: z.int(),
  utcOffsetMin: z.int(),
  address: z.string().optional(),
  suburb: z.string(),
  lat: z.number(),
  lng: z.number(),
  distanceKm: z.number(),
  bedrooms: z.int(),
  bathrooms: z.int(),
  kitchens: z.int(),
  packageId: z.string(),
  packageSnapshot: z.object({
    name: z.string(),
    baseFee: cents,
    perBedroom: cents,
    perBathroom: cents,
    perKitchen: cents,
    minutesPerRoom: z.int(),
  }),
  extras: z.array(z.object({ name: z.string(), price: cents })),
  recurrence: z.enum(RECURRENCES),
  notes: z.string(),
  currency: z.string(),
  subtotal: cents,
  discount: cents,
  total: cents,
  platformFee: cents,
  payout: cents,
  paymentStatus: z.enum(['authorized', 'captured', 'released', 'failed']).nullable(),
  declineReason: z.string().nullable(),
  completionNote: z.string().nullable(),
  createdAt: time,
  expiresAt: time,
  startedAt: optionalTime,
  completedAt: optionalTime,
  cancelledAt: optionalTime,
  dismissedAt: optionalTime,
  syncedAt: optionalTime,
  review: z.object({ rating: z.int(), text: z.string() }).nullable(),
});

/** The replies of a route that changes one job. */
export const jobChangeReplies = { 200: jobReply, 409: errorReply.extend({ job: jobReply.optional() }) };
