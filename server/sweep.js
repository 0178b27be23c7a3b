import { SECOND } from '#rules/time.js';
import { forgetExpiredSecrets } from './auth/sessions.js';
import { forgetOldNotices } from './notices/notices.js';
import { captureDuePayments } from './payments/capture.js';
import { releaseLooseHolds } from './payments/holds.js';
import { expireRequests } from './requests/expiry.js';
import { sendDuePayouts } from './withdrawals/payouts.js';

const SWEEP_EVERY = 10 * SECOND;

// Each step is safe to repeat, and to run in several processes at once.
const STEPS = [
  captureDuePayments,
  releaseLooseHolds,
  sendDuePayouts,
  expireRequests,
  forgetExpiredSecrets,
  forgetOldNotices,
];

/** Does the background work once. `eager` also retries work that is waiting out a pause. */
export const sweep = (context, { eager = false } = {}) => {
  const dueBy = eager ? Number.MAX_SAFE_INTEGER : context.now();
  return Promise.all(STEPS.map((step) => context.chores.run(step.name, () => step(context, dueBy))));
};

/** Sweeps now and then for as long as `app` is open. Call it before `app.listen`. */
export const keepSweeping = (app) => {
  let timer;
  let open = true;
  const again = async () => {
    await sweep(app.context);
    if (open) timer = setTimeout(again, SWEEP_EVERY);
  };
  app.addHook('onListen', async () => {
    timer = setTimeout(again);
  });
  app.addHook('preClose', async () => {
    open = false;
    clearTimeout(timer);
  });
};
