import { NEEDS_HOURS } from '#rules/scheduleFields.js';
import { Refusal } from '../http/Refusal.js';

const ESSENTIALS = {
  packages: 'Keep at least one package on offer.',
  areas: 'Keep at least one service area.',
  availability: NEEDS_HOURS,
};

/** Refuses unless the cleaner has what a booking needs. */
export const requireEssentials = async (trx, cleanerId) => {
  for (const [table, message] of Object.entries(ESSENTIALS)) {
    const any = await trx
      .selectFrom(table)
      .select('id')
      .where('cleanerId', '=', cleanerId)
      .$if(table === 'packages', (packages) => packages.where('active', '=', 1))
      .limit(1)
      .executeTakeFirst();
    if (!any) throw new Refusal(409, 'profile_incomplete', message);
  }
};

/** Undoes a change that would leave an active or paused profile unbookable. */
export const keepEssentials = (trx, cleaner) =>
  cleaner.status !== 'onboarding' && requireEssentials(trx, cleaner.id);
