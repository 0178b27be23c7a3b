import { z } from 'zod';
import { textField } from '#rules/fields.js';
import { RECURRENCES } from '#rules/jobStates.js';
import { LIMITS } from '#rules/limits.js';
import { latitude, longitude, wholeNumber } from '#rules/offerFields.js';
import { CUSTOMER_PRODUCT } from '../http/guardRoutes.js';
import { idParams, instant, pageOf, pageQuery, recordId } from '../http/schemas.js';
import { cancelJob } from '../jobs/cancellation.js';
import { addReview, reviewReply } from '../reviews/reviews.js';
import { customerJobReply, presentToCustomer, requireJob } from './customerJob.js';
import { findCleaners, listedCleanerReply } from './findCleaners.js';
import { placeRequest } from './placeRequest.js';

const typedNumber = (field) => z.string().trim().min(1, 'Give a number.').transform(Number).pipe(field);
const findQuery = pageQuery.extend({ lat: typedNumber(latitude), lng: typedNumber(longitude) });

const rooms = wholeNumber(0, LIMITS.rooms, `Give a whole number of rooms, from 0 to ${LIMITS.rooms}.`);

const requestBody = z
  .object({
    cleanerId: recordId,
    customerId: textField(200, 'Give the customer’s id.'),
    customerFirstName: textField(60, 'Give the customer’s first name.'),
    startAt: instant,
    address: textField(300, 'Give the address.'),
    suburb: textField(80, 'Give the suburb.'),
    lat: latitude,
    lng: longitude,
    bedrooms: rooms,
    bathrooms: rooms,
    kitchens: rooms,
    packageId: recordId,
    extraIds: z.array(recordId).max(LIMITS.extras).default([]),
    recurrence: z.enum(RECURRENCES).default('none'),
    notes: textField(LIMITS.noteLength).default(''),
  })
  .refine(({ bedrooms, bathrooms, kitchens }) => bedrooms + bathrooms + kitchens > 0, {
    path: ['bedrooms'],
    message: 'A job needs at least one room.',
  });

const reviewBody = z.object({
  rating: wholeNumber(1, 5, 'Give a whole rating, from 1 to 5.'),
  text: textField(LIMITS.reviewLength).default(''),
});

export const customerRoutes = (app, context) => {
  const options = (schema, reply = customerJobReply) => ({
    config: CUSTOMER_PRODUCT,
    schema: { ...schema, response: { 200: reply } },
  });
  const namedJob = ({ params }) => requireJob(context.db, params.id);

  app.get(
    '/customer/cleaners',
    options({ querystring: findQuery }, pageOf(listedCleanerReply)),
    ({ query }) => findCleaners(context, query),
  );

  app.post('/customer/requests', options({ body: requestBody }), async ({ body }) =>
    presentToCustomer(context, await placeRequest(context, body)),
  );

  app.get('/customer/jobs/:id', options({ params: idParams }), async (request) =>
    presentToCustomer(context, await namedJob(request)),
  );

  app.post('/customer/jobs/:id/cancel', options({ params: idParams }), async (request) =>
    presentToCustomer(context, await cancelJob(context, await namedJob(request))),
  );

  app.post(
    '/customer/jobs/:id/review',
    options({ params: idParams, body: reviewBody }, reviewReply),
    async (request) => addReview(context, await namedJob(request), request.body),
  );
};
