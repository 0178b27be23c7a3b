import { DAY, HOUR, MINUTE } from './time.js';

/** Jobs that take up their slot. */
export const BOOKED_STATUSES = ['in_progress', 'accepted'];
export const UPCOMING_STATUSES = [...BOOKED_STATUSES, 'cancelled'];
export const LAPSED_STATUSES = ['expired', 'declined'];
/** Jobs that still need the cleaner. The phone holds all of them, in full. */
export const LIVE_STATUSES = ['requested', ...UPCOMING_STATUSES];
export const JOB_STATUSES = [...LIVE_STATUSES, ...LAPSED_STATUSES, 'completed'];
export const RECURRENCES = ['none', 'weekly', 'fortnightly', 'monthly'];

export const startOpensAt = (startAt) => startAt - 30 * MINUTE;

export const earningAvailableAt = (completedAt) => completedAt + 2 * DAY;

export const requestExpiresAt = (createdAt, startAt) => Math.min(createdAt + DAY, startAt - 2 * HOUR);

export const statusAt = (status, expiresAt, now) =>
  status === 'requested' && expiresAt <= now ? 'expired' : status;
