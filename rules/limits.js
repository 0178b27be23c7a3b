import { DAY, MINUTE } from './time.js';

export const LIMITS = {
  noteLength: 1000,
  actionsPerBatch: 100,
  pageSize: 50,
  maxPageSize: 200,
  bodyBytes: 1024 * 1024,
};

export const SIGN_IN = {
  codeLife: 10 * MINUTE,
  triesPerCode: 5,
  codesPerWindow: 5,
  codeWindow: 15 * MINUTE,
  accessLife: 15 * MINUTE,
  refreshLife: 90 * DAY,
};
