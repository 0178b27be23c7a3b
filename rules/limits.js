import { DAY, MINUTE } from './time.js';

export const LIMITS = {
  noteLength: 1000,
  reviewLength: 1000,
  bioLength: 500,
  reasonLength: 500,
  nameLength: 40,
  price: 100_000,
  rooms: 20,
  packages: 50,
  extras: 50,
  areas: 50,
  blockedDates: 1000,
  deviceTokens: 10,
  pendingRequests: 500,
  photoBytes: 5 * 1024 * 1024,
  photoPixels: 50_000_000,
  actionsPerBatch: 100,
  pageSize: 50,
  maxPageSize: 200,
  bodyBytes: 1024 * 1024,
};

/** Each server process counts for itself. */
export const REQUESTS_PER_MINUTE = {
  cleaner: 1200,
  photoUploads: 20,
  session: 60,
  signInsFromAddress: 600,
  publicFromAddress: 6000,
  customerProduct: 30_000,
};

export const SIGN_IN = {
  codeLife: 10 * MINUTE,
  triesPerCode: 5,
  codesPerWindow: 5,
  codeWindow: 15 * MINUTE,
  accessLife: 15 * MINUTE,
  refreshLife: 90 * DAY,
};
