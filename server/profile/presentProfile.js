import { z } from 'zod';
import { toIso } from '#rules/time.js';
import { isoTime } from '../http/schemas.js';
import { offsetIn } from '../schedule/zones.js';

export const profileReply = z.object({
  id: z.string(),
  authUserId: z.string(),
  email: z.string(),
  displayName: z.string(),
  bio: z.string(),
  phone: z.string(),
  photoUrl: z.string().nullable(),
  status: z.enum(['onboarding', 'active', 'paused']),
  onboardingStep: z.int().describe('How many of the four steps are done'),
  timeZone: z.string(),
  utcOffsetMin: z.int(),
  currency: z.string(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  payoutAccountId: z.string().nullable(),
  payoutReady: z.boolean(),
  createdAt: isoTime,
});

export const readCleaner = (db, id) =>
  db.selectFrom('cleaners').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const presentProfile = ({ now, settings }, cleaner) => ({
  ...cleaner,
  photoUrl: cleaner.photoId && `${settings.publicUrl ?? ''}/photos/${cleaner.photoId}`,
  utcOffsetMin: offsetIn(cleaner.timeZone, now()),
  currency: settings.currency,
  ratingAvg: cleaner.ratingCount && Math.round((cleaner.ratingSum / cleaner.ratingCount) * 100) / 100,
  payoutReady: Boolean(cleaner.payoutReady),
  createdAt: toIso(cleaner.createdAt),
});
