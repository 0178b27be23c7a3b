import { z } from 'zod';
import { profileSchema } from '#rules/profileFields.js';
import { inTurn } from '../db/inTurn.js';
import { invalidInput, Refusal } from '../http/Refusal.js';
import { knownZone } from '../schedule/zones.js';
import { withBankChecked } from '../withdrawals/bankAccount.js';
import { requireEssentials } from './essentials.js';
import { presentProfile, profileReply, readCleaner } from './presentProfile.js';

const changeBody = profileSchema
  .extend({ status: z.enum(['active', 'paused']), onboardingStep: z.int().min(0).max(4) })
  .partial();

const checkStatus = async (trx, before, after) => {
  if (before.status !== 'onboarding' || after.status === 'onboarding') return;
  if (after.status === 'paused')
    throw new Refusal(409, 'wrong_status', 'Finish setting up before you pause.');
  if (!after.displayName) throw new Refusal(409, 'profile_incomplete', 'Add your display name first.');
  await requireEssentials(trx, before.id);
};

const changeProfile = ({ db }, cleanerId, body) => {
  const changes = body.timeZone ? { ...body, timeZone: knownZone(body.timeZone) } : body;
  if (changes.timeZone === null)
    throw invalidInput({ timeZone: 'Enter a zone as Region/City, like Australia/Sydney.' });
  return inTurn(db, cleanerId, async (trx, cleaner) => {
    const changed = { ...cleaner, ...changes };
    await checkStatus(trx, cleaner, changed);
    if (Object.keys(changes).length > 0)
      await trx.updateTable('cleaners').set(changes).where('id', '=', cleanerId).execute();
    return changed;
  });
};

export const profileRoutes = (app, context) => {
  const response = { 200: profileReply };

  app.get('/profile', { schema: { response } }, async ({ cleanerId }) =>
    presentProfile(context, await withBankChecked(context, await readCleaner(context.db, cleanerId))),
  );

  app.patch('/profile', { schema: { body: changeBody, response } }, async ({ cleanerId, body }) =>
    presentProfile(context, await changeProfile(context, cleanerId, body)),
  );
};
