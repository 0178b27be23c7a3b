import { SECOND } from '#rules/time.js';

const GRACE = 20 * SECOND;

/** Closing waits for requests in flight, but not for their kept-alive connections or for a stalled sender. */
export const closeGently = (app) => {
  let cutOff;
  app.addHook('preClose', async () => {
    cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE);
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    if (cutOff) reply.header('Connection', 'close');
    done();
  });
  app.addHook('onClose', async () => clearTimeout(cutOff));
};
