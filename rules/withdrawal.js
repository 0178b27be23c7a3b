import { amountText } from './money.js';

export const MINIMUM_WITHDRAWAL = 1000;
export const UNFINISHED_WITHDRAWALS = ['requested', 'processing'];

export const ONE_AT_A_TIME = 'One withdrawal is already in progress. You can make another once it is paid.';

/** Why this amount cannot be withdrawn, as `{ code, message }`, or null. */
export const amountProblem = (amount, available) => {
  if (amount < MINIMUM_WITHDRAWAL) {
    return {
      code: 'below_minimum',
      message: `Too little to withdraw: minimum ${amountText(MINIMUM_WITHDRAWAL)}.`,
    };
  }
  if (amount > available) {
    return { code: 'over_balance', message: `You have ${amountText(available)} available.` };
  }
  return null;
};

/** Where the bank's page sends a phone's browser, which hands over to the app. The scheme is in app.json. */
export const BANK_RETURN_LINK = 'cleanerjobs://bank-connected';
