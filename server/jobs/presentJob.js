import { roughPoint } from '#rules/distance.js';
import { statusAt } from '#rules/jobStates.js';
import { toIso } from '#rules/time.js';

const revealsHome = ({ status, dismissedAt }) =>
  status === 'cancelled' ? dismissedAt === null : ['accepted', 'in_progress', 'completed'].includes(status);

/** A job's row as its cleaner may see it. Every reply that holds a job goes through here. */
export const presentJob = ({ now, settings }, row) => {
  const status = statusAt(row.status, row.expiresAt, now());
  const revealed = revealsHome(row);
  const { lat, lng } = revealed ? row : roughPoint(row);
  return {
    ...row,
    status,
    // A request that has run out reads the same before and after the sweep records it.
    version: status === row.status ? row.version : row.version + 1,
    address: revealed ? row.address : undefined,
    contact:
      revealed && settings.relayNumber ? { phone: settings.relayNumber, code: row.contactCode } : undefined,
    lat,
    lng,
    packageSnapshot: JSON.parse(row.packageSnapshot),
    extras: JSON.parse(row.extras),
    startAt: toIso(row.startAt),
    createdAt: toIso(row.createdAt),
    expiresAt: toIso(row.expiresAt),
    startedAt: toIso(row.startedAt),
    completedAt: toIso(row.completedAt),
    cancelledAt: toIso(row.cancelledAt),
    dismissedAt: toIso(row.dismissedAt),
    syncedAt: toIso(row.syncedAt),
    review: row.reviewRating ? { rating: row.reviewRating, text: row.reviewText } : null,
  };
};
