import { EventEmitter } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { handset } from './handset';

export const sendOverHttp = (url, { body, ...options }) =>
  new Promise((resolve, reject) => {
    const read = (reply) =>
      text(reply).then((data) => resolve({ status: reply.statusCode, headers: reply.headers, data }), reject);
    request(url, { ...options, agent: false }, read)
      .on('error', reject)
      .end(body ?? undefined);
  });

const events = new EventEmitter().setMaxListeners(0);
const inFlight = new Set();
let lastId = 0;

/** Resolves once every request has had its reply, and no reply has led to another. */
export const networkQuiet = async () => {
  do await pause(20);
  while (inFlight.size > 0);
};

/** The native half of React Native's XMLHttpRequest, so that the real one runs, and axios's phone build over it. */
export const fakeNetworking = {
  addListener: (name, listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  sendRequest: async (method, trackingName, url, headers, body, type, isIncremental, timeout, onSent) => {
    const id = (lastId += 1);
    onSent(id);
    inFlight.add(id);
    try {
      const reply = await (handset.hasSignal
        ? sendOverHttp(url, { method, headers, body })
        : Promise.reject(new Error('No signal.')));
      events.emit('didReceiveNetworkResponse', [id, reply.status, reply.headers, url]);
      events.emit('didReceiveNetworkData', [id, reply.data]);
      events.emit('didCompleteNetworkResponse', [id, null, false]);
    } catch (error) {
      events.emit('didCompleteNetworkResponse', [id, error.message, false]);
    }
    inFlight.delete(id);
  },
  abortRequest: () => undefined,
};
