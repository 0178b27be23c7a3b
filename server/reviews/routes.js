import { pagedRoute } from '../http/schemas.js';
import { listReviews, reviewReply } from './reviews.js';

export const reviewRoutes = (app, context) => {
  app.get('/reviews', pagedRoute(reviewReply), ({ cleanerId, query }) =>
    listReviews(context, cleanerId, query),
  );
};
