import { once } from 'node:events';
import { getAdapter } from 'axios';
import { toIso } from '#rules/time.js';

const sendOverHttp = getAdapter('http');

export const NO_SIGNAL = { lose: 'request' };

export const carriesTaps = ({ path }) => /^\/job-actions$|\/(start|complete)$/.test(path);

/** The taps that a request carried, whichever route it took. */
export const tapsIn = ({ body }) => body.actions ?? [body];

/**
 * The network between one phone and the server `app`. `fateOf(request)` decides what befalls each request:
 * `up` and `down` delays, `lose` or `hang` (`request` or `reply`), or an error `status` with `headers`,
 * given in the server's stead. With `address` set, requests travel over real HTTP.
 */
export const createLink = ({ timeline, app }) => {
  const link = { requests: [], fateOf: () => ({}), address: null, serverHangs: false };
  link.tapRequests = () => link.requests.filter(carriesTaps);

  const inject = async ({ method, url, params, headers, data }) => {
    const query = Object.fromEntries(Object.entries(params ?? {}).filter(([, value]) => value !== undefined));
    const reply = await app.inject({ method, url, query, headers: headers.toJSON(), payload: data });
    return { status: reply.statusCode, headers: reply.headers, data: reply.body };
  };

  const errorReply = ({ status, headers, code = 'unavailable' }) => ({
    status,
    headers: { 'x-server-time': toIso(timeline.now()), ...headers },
    data: JSON.stringify({ code, message: 'Try again soon.' }),
  });

  const deliver = (config, fate) => {
    if (fate.status) return errorReply(fate);
    return link.address ? sendOverHttp({ ...config, baseURL: link.address }) : inject(config);
  };

  /** An axios adapter for one run of the app. A request that has left still arrives if the app dies. */
  link.adapterFor = (isAlive) => (config) =>
    new Promise((resolve, reject) => {
      const request = {
        path: config.url,
        params: config.params,
        body: config.data && JSON.parse(config.data),
        token: config.headers.get('Authorization'),
        signal: config.signal,
        sentAt: timeline.now(),
      };
      link.requests.push(request);
      const fate = link.fateOf(request) ?? {};
      const comeBack = (settle) => timeline.after(fate.down ?? 20, () => void (isAlive() && settle()));
      const fail = (error = new Error('Network Error')) => comeBack(() => reject(error));

      const exchange = async () => {
        request.reply = await deliver(config, fate);
        if (fate.lose === 'reply') fail();
        else if (fate.hang !== 'reply') comeBack(() => resolve({ ...request.reply, config }));
      };

      if (fate.lose === 'request') fail();
      else if (fate.hang !== 'request') {
        timeline.after(fate.up ?? 20, () => {
          const done = exchange().catch(fail);
          // Simulated time stands still while the server works, unless it is never going to answer.
          return link.serverHangs ? once(app.server, 'request') : done;
        });
      }
    });

  return link;
};
