import { DAY, HOUR, toIso } from '#rules/time.js';
import { expect, NINE_AM } from './fixtures.js';

export const ADDRESS = '3 Sample Parade, Surry Hills NSW 2010';

/** Sends the request of acceptance check 2 through the customer product's route, for next Monday at 9:00. */
export const sendRequest = (server, { cleanerId, packageId, extraId }, fields) =>
  server.customer.post('/customer/requests', {
    cleanerId,
    packageId,
    extraIds: extraId ? [extraId] : [],
    customerId: 'customer-1',
    customerFirstName: 'Robin',
    startAt: toIso(NINE_AM + 7 * DAY),
    address: ADDRESS,
    suburb: 'Surry Hills',
    lat: -33.8861,
    lng: 151.2111,
    bedrooms: 2,
    bathrooms: 1,
    kitchens: 1,
    recurrence: 'weekly',
    notes: 'Friendly dog.',
    ...fields,
  });

export const fillIn = async (app, values) => {
  for (const [label, value] of Object.entries(values)) await app.field(label).fill(value);
};

export const openRow = (app, title) =>
  app.page.getByRole('button', { name: new RegExp(`^${title}`) }).click();

export const PROFILE = { 'Display name': 'Sam’s Cleaning', Phone: '0491 570 156' };

export const PACKAGE = {
  Name: 'Standard clean',
  'Base fee': '20',
  'Price per bedroom': '15',
  'Price per bathroom': '20',
  'Price per kitchen': '25',
  'Minutes per room': '30',
};

/** Goes through all four steps, calling `seen(name)` on each screen. */
export const onboard = async (app, seen = () => undefined) => {
  await fillIn(app, PROFILE);
  await seen('onboarding-profile');
  await app.tap('Next');
  await expect(app.text('No packages yet')).toBeVisible();
  await seen('onboarding-packages');
  await app.tap('Add package');
  await fillIn(app, PACKAGE);
  await seen('package-editor');
  await app.tap('Save');
  await app.tap('Next');
  await app.tap('Add area');
  await app.field('Suburb or postcode').fill('2010');
  await expect(app.button('Surry Hills NSW 2010')).toBeVisible();
  await seen('area-search');
  await app.tap('Surry Hills NSW 2010');
  await seen('area-editor');
  await app.tap('Save');
  await expect(app.text('Within 10 km')).toBeVisible();
  await seen('onboarding-areas');
  await app.tap('Next');
  await app.page.getByRole('switch', { name: 'Monday' }).click();
  await fillIn(app, { 'Monday start': '09:00', 'Monday end': '17:00' });
  await seen('onboarding-hours');
  await app.tap('Finish');
  await expect(app.tab('Jobs')).toBeVisible();
};

/** The API as the cleaner with this email, who signed up in the app. */
export const signInByApi = async (server, email) => {
  await server.stranger.post('/auth/request-code', { email });
  const { body } = await server.stranger.post('/auth/verify', { email, code: await server.lastCode(email) });
  return server.signedIn(body);
};

export const IN_PROGRESS = { status: 'in_progress', startAt: toIso(NINE_AM - HOUR) };

export const openJob = async (app, cleaner, fields) => {
  const job = await cleaner.addJob(fields);
  await app.signIn(cleaner.email);
  await app.card(job).click();
  return job;
};

export const onServer = async (cleaner, job) => (await cleaner.get(`/jobs/${job.id}`)).body;
