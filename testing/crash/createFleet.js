import { getAdapter } from 'axios';
import { spawnServer } from '../production.js';

const sendOverHttp = getAdapter('http');

const pickFrom = (list) => list[Math.floor(Math.random() * list.length)];

/** `size` server processes behind a load balancer, which is the axios `adapter`. */
export const createFleet = (env, size) => {
  const living = new Set();
  const tally = { kills: 0, killsMidRequest: 0, requestsCut: 0 };

  const adapter = async (config) => {
    const server = pickFrom([...living]);
    if (!server) throw new Error('No server is up.');
    server.inFlight += 1;
    return sendOverHttp({ ...config, baseURL: server.address }).finally(() => (server.inFlight -= 1));
  };

  const kill = (server) => {
    living.delete(server);
    return server.stop('SIGKILL');
  };

  return {
    adapter,
    tally,
    fill: () =>
      Promise.all(
        Array.from({ length: size - living.size }, async () =>
          living.add({ ...(await spawnServer(env)), inFlight: 0 }),
        ),
      ),
    crashOne: () => {
      const server = pickFrom([...living]);
      tally.kills += 1;
      tally.killsMidRequest += Math.min(server.inFlight, 1);
      tally.requestsCut += server.inFlight;
      return kill(server);
    },
    stop: () => Promise.all([...living].map(kill)),
  };
};
