import { DAY, HOUR, MINUTE } from './time.js';

/** Jobs that take up their slot. */
export const BOOKED_STATUSES = ['in_progress', 'accepted'];
/** Jobs that are, or may yet be, worked. */
export const OPEN_STATUSES = ['requested', ...BOOKED_STATUSES];
/** Jobs that the cleaner accepted and the customer has not cancelled. */
export const TAKEN_STATUSES = [...BOOKED_STATUSES, 'completed'];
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
