import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { MINUTE, toIso } from '#rules/time.js';
import { sendOverHttp } from './fakeNetworking';

let child;
let address;

export const standInAddress = () => address;

export const startStandIn = async () => {
  child = spawn(process.execPath, ['server/stand-in.js'], {
    env: { ...process.env, PORT: '0', DATABASE_URL: 'sqlite::memory:' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [greeting] = await Promise.race([once(child.stdout, 'data'), once(child, 'exit')]);
  address = /http:\S+/.exec(greeting)?.[0];
  if (!address) throw new Error('The stand-in did not start.');
};

export const stopStandIn = () => child.kill() && once(child, 'exit');

/** A GET, or with a `body` a POST. Gives the reply's body. */
export const askStandIn = async (path, { body, token } = {}) => {
  const { status, data } = await sendOverHttp(address + path, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: body && JSON.stringify(body),
  });
  if (status >= 300) throw new Error(`${path} answered ${status}: ${data}`);
  return JSON.parse(data);
};

export const newEmail = () => `${randomUUID()}@example.com`;

export const addCleaner = async () => {
  const email = newEmail();
  const account = await askStandIn('/__control/cleaners', { body: { email } });
  const { cleanerId, accessToken, refreshToken } = account;
  return {
    session: { cleanerId, email, accessToken, refreshToken, accessIssuedAt: Date.now() },
    read: (path) => askStandIn(path, { token: accessToken }),
    /** By default, an accepted job whose window is open. */
    addJob: ({ inMinutes = 10, status = 'accepted' } = {}) =>
      askStandIn('/__control/jobs', {
        body: { cleanerId, status, startAt: toIso(Date.now() + inMinutes * MINUTE) },
      }),
  };
};
