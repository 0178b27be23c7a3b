import { setTimeout as pause } from 'node:timers/promises';
import { Refusal } from '../http/Refusal.js';

export const NETWORK_MODES = ['ok', 'slow', 'unreachable', 'refusing', 'hang', 'lose-reply', 'portal'];

const PORTAL_PAGE = '<!doctype html><title>Wi-Fi sign-in</title><h1>Accept the terms to get online</h1>';

/** Makes the API misbehave as `network.mode` says. The controls themselves always answer. */
export const addNetworkFaults = (api, network) => {
  const BEFORE_HANDLING = {
    slow: () => pause(network.ms ?? 2000),
    unreachable: (reply) => reply.hijack().raw.destroy(),
    hang: (reply) => reply.hijack(),
    portal: (reply) => reply.hijack().raw.writeHead(200, { 'Content-Type': 'text/html' }).end(PORTAL_PAGE),
    refusing: () => {
      throw new Refusal(503, 'unavailable', 'The server is not taking requests. Try again soon.');
    },
  };

  api.decorateRequest('networkMode', 'ok');
  api.addHook('onRequest', async (request, reply) => {
    if (request.url.startsWith('/__control/')) return;
    request.networkMode = network.mode;
    const waiting = BEFORE_HANDLING[network.mode]?.(reply);
    if (waiting instanceof Promise) await waiting;
  });
  api.addHook('onSend', async (request, reply) => {
    if (request.networkMode === 'lose-reply') reply.raw.destroy();
  });
};
