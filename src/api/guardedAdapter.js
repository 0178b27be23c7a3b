import { SECOND } from '#rules/time.js';
import { unanswered } from './ApiError.js';

export const USUAL_WAIT = 15 * SECOND;

/**
 * Wraps an axios adapter so that only a timely reply from our own server gets through, and tells `line`
 * how each call went. The timer is ours because Android has ignored the one that axios sets.
 */
export const guardedAdapter =
  (send, { line, timers }) =>
  async (config) => {
    const call = line.beginCall({ quiet: config.quiet });
    const abort = new AbortController();
    let timer;
    const tooSlow = new Promise((resolve) => {
      timer = timers.setTimeout(() => {
        resolve({ problem: 'The server did not answer in time.' });
        abort.abort();
      }, config.waitMs ?? USUAL_WAIT);
    });
    const attempt = send({ ...config, signal: abort.signal }).then(
      (response) => ({ response }),
      () => ({}),
    );
    const { response, problem } = await Promise.race([attempt, tooSlow]);
    timers.clearTimeout(timer);

    const serverTime = Date.parse(response?.headers['x-server-time']);
    if (Number.isNaN(serverTime)) {
      call.unanswered();
      throw unanswered(response ? 'Something else answered. This Wi-Fi may need you to sign in.' : problem);
    }
    call.answered({ serverTime, succeeded: response.status < 300 });
    return response;
  };
