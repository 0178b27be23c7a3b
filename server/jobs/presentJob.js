import { roughPoint } from '#rules/distance.js';
import { statusAt, TAKEN_STATUSES } from '#rules/jobStates.js';

// The reply's serializer writes a Date as ISO 8601 in half the time that toISOString takes.
const timeOf = (ms) => (ms === null ? null : new Date(ms));

const revealsHome = ({ status, dismissedAt }) =>
  status === 'cancelled' ? dismissedAt === null : TAKEN_STATUSES.includes(status);

/**
 * A job's row as its cleaner may see it. Every reply that holds a job goes through here.
 * Each field is named, because spreading so wide a row takes several times as long.
 */
export const presentJob = ({ now, settings }, row) => {
  const status = statusAt(row.status, row.expiresAt, now());
  const revealed = revealsHome(row);
  const { lat, lng } = revealed ? row : roughPoint(row);
  return {
    id: row.id,
    cleanerId: row.cleanerId,
    // A request that has run out reads the same before and after the sweep records it.
    version: status === row.status ? row.version : row.version + 1,
    status,
    customerId: row.customerId,
    customerFirstName: row.customerFirstName,
    contact:
      revealed && settings.relayNumber ? { phone: settings.relayNumber, code: row.contactCode } : undefined,
    startAt: timeOf(row.startAt),
    durationMin: row.durationMin,
    utcOffsetMin: row.utcOffsetMin,
    address: revealed ? row.address : undefined,
    suburb: row.suburb,
    lat,
    lng,
    distanceKm: row.distanceKm,
    bedrooms: row.bedrooms,
    bathrooms: row.bathrooms,
    kitchens: row.kitchens,
    packageId: row.packageId,
    packageSnapshot: JSON.parse(row.packageSnapshot),
    extras: JSON.parse(row.extras),
    recurrence: row.recurrence,
    notes: row.notes,
    currency: row.currency,
    subtotal: row.subtotal,
    discount: row.discount,
    total: row.total,
    platformFee: row.platformFee,
    payout: row.payout,
    paymentStatus: row.paymentStatus,
    declineReason: row.declineReason,
    completionNote: row.completionNote,
    createdAt: timeOf(row.createdAt),
    expiresAt: timeOf(row.expiresAt),
    startedAt: timeOf(row.startedAt),
    completedAt: timeOf(row.completedAt),
    cancelledAt: timeOf(row.cancelledAt),
    dismissedAt: timeOf(row.dismissedAt),
    syncedAt: timeOf(row.syncedAt),
    review: row.reviewRating ? { rating: row.reviewRating, text: row.reviewText } : null,
  };
};
