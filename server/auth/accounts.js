import { randomUUID } from 'node:crypto';

export const findOrCreateCleaner = async ({ db, now }, email) => {
  const id = randomUUID();
  const cleaner = await db
    .insertInto('cleaners')
    .values({
      id,
      authUserId: randomUUID(),
      email,
      status: 'onboarding',
      onboardingStep: 0,
      timeZone: 'UTC',
      displayName: '',
      bio: '',
      phone: '',
      ratingSum: 0,
      ratingCount: 0,
      payoutReady: 0,
      ledgerTotal: 0,
      turns: 0,
      createdAt: now(),
    })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirst();
  return { cleaner, isNew: cleaner.id === id };
};
