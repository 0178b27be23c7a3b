import { CUSTOMER_PRODUCT } from '../http/guardRoutes.js';
import { idParams } from '../http/schemas.js';
import { cancelJob } from '../jobs/cancellation.js';
import { customerJobReply, presentToCustomer, requireJob } from './customerJob.js';

export const customerRoutes = (app, context) => {
  const oneJob = {
    config: CUSTOMER_PRODUCT,
    schema: { params: idParams, response: { 200: customerJobReply } },
  };

  app.get('/customer/jobs/:id', oneJob, async (request) =>
    presentToCustomer(context, await requireJob(context.db, request.params.id)),
  );

  app.post('/customer/jobs/:id/cancel', oneJob, async (request) => {
    const job = await requireJob(context.db, request.params.id);
    return presentToCustomer(context, await cancelJob(context, job));
  });
};
