import { createApi } from '../src/api/createApi.js';
import { createPhone } from '../src/sync/createPhone.js';
import { createHandset } from './fakeHandset.js';
import { createLink, NO_SIGNAL } from './fakeLink.js';

/**
 * The app without its screens, talking to the server `app`. `watch` sees every change. Two that share a
 * `handset` are two tabs.
 */
export const createTestPhone = ({ timeline, app, watch, handset = createHandset({ timeline }) }) => {
  const link = createLink({ timeline, app });
  let run = null;

  const phone = {
    handset,
    link,
    app: null,
    isAlive: () => Boolean(run?.isAlive()),
    kill: (afterOperations) => run?.kill(afterOperations),
    state: () => phone.app.getState(),
    workday: () => phone.state().workday,
    shown: () => phone.workday().snapshot(),
    job: ({ id }) => phone.shown().jobs.get(id),
    changes: () => phone.shown().changes,
    loseSignal: () => void (link.fateOf = () => NO_SIGNAL),
    regainSignal: () => void (link.fateOf = () => ({})),

    /** Starts the app afresh, killing any earlier run. Nothing is loaded until `app.resume()`. */
    boot: () => {
      phone.kill();
      run = handset.boot();
      const adapter = link.adapterFor(run.isAlive);
      phone.app = createPhone({
        device: run.device,
        connect: (connection) => createApi({ adapter, ...connection }),
        onChange: () => watch?.(phone),
      });
      return phone.app;
    },
    launch: () => timeline.finish(phone.boot().resume()),
    start: ({ id }) => timeline.finish(phone.workday().start(id)),
    complete: ({ id }, note) => timeline.finish(phone.workday().complete(id, note)),
    refresh: () => timeline.finish(phone.workday().refreshJobs()),
    /** Lets time pass, with no tap or event, until nothing is waiting. */
    drain: (limit) => timeline.until(() => !phone.workday().hasWaiting(), limit),
  };
  return phone;
};
