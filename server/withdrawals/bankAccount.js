import { SECOND } from '#rules/time.js';
import { within } from '../chores.js';
import { Refusal } from '../http/Refusal.js';
import { askProvider } from '../payments/askProvider.js';
import { readCleaner } from '../profile/presentProfile.js';

const STATUS_WAIT = 2 * SECOND;

/** Gives the address of the provider's own onboarding page. Bank details never pass through this server. */
export const startBankOnboarding = async (context, cleanerId, returnUrl) => {
  const { db } = context;
  const { payoutAccountId } = await readCleaner(db, cleanerId);
  const request = { cleanerId, accountId: payoutAccountId ?? undefined, returnUrl };
  const { status, accountId, url } = await askProvider(context, 'startOnboarding', request);
  if (status !== 'started')
    throw new Refusal(503, 'payments_unavailable', 'The bank page is unavailable. Try again soon.');
  if (payoutAccountId) return { url };

  const isFirst = await db
    .updateTable('cleaners')
    .set({ payoutAccountId: accountId })
    .where('id', '=', cleanerId)
    .where('payoutAccountId', 'is', null)
    .returning('id')
    .executeTakeFirst();
  // Of two racing taps, both must lead to the account that was kept.
  return isFirst ? { url } : startBankOnboarding(context, cleanerId, returnUrl);
};

/** Only the provider knows whether onboarding was finished, so it is asked until it says so. */
export const withBankChecked = async (context, cleaner) => {
  if (cleaner.payoutReady || !cleaner.payoutAccountId) return cleaner;
  const asking = askProvider(context, 'accountStatus', { accountId: cleaner.payoutAccountId });
  if ((await within(STATUS_WAIT, asking))?.status !== 'ready') return cleaner;
  await context.db.updateTable('cleaners').set({ payoutReady: 1 }).where('id', '=', cleaner.id).execute();
  return { ...cleaner, payoutReady: 1 };
};
