import { SECOND } from '#rules/time.js';
import { within } from '../chores.js';

const PROVIDER_WAIT = 10 * SECOND;
const UNKNOWN = { status: 'unknown' };

/**
 * Calls the payment provider. An error or a time-out gives `{ status: 'unknown' }`: the money may or may
 * not have moved, so the caller must ask again later with the same key.
 */
export const askProvider = async ({ payments, log }, method, request) => {
  try {
    return await within(PROVIDER_WAIT, Promise.resolve(payments[method](request)), UNKNOWN);
  } catch (error) {
    log.error({ err: error }, `payment provider failed to ${method}`);
    return UNKNOWN;
  }
};
