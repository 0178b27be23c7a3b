import { SECOND } from '#rules/time.js';
import { isInForeground, onForeground } from './foreground';
import { newId } from './newId';
import { reportProblem } from './reportProblem';

const ASK_EVERY = 10 * SECOND;
const MEMO = 'push';

/**
 * The PushChannel that needs no outside service: `register()` gives a made-up token, and from then on it
 * asks our server for notices while the app is open. `emit` delivers one as if it had been pushed.
 */
export const createLocalPushChannel = ({ fetchLatest, cache }) => {
  const handlers = new Set();
  let memo;
  let stops = [];

  const emit = (notice) => handlers.forEach((handler) => handler(notice));
  const remember = (changes) => {
    memo = { ...memo, ...changes };
    return cache.write([[MEMO, memo]]).catch(reportProblem);
  };

  const deliver = (notices) => {
    // What came before this phone first asked is already in the lists.
    const { seen = Infinity } = memo;
    const latest = notices[0]?.sequence ?? 0;
    if (latest !== seen) remember({ seen: latest });
    notices
      .filter(({ sequence }) => sequence > seen)
      .reverse()
      .forEach(emit);
  };

  // Having no signal is ordinary, and the next round asks again.
  const ask = () => isInForeground() && Promise.allSettled([fetchLatest().then(deliver)]);

  const register = async () => {
    const loading = cache.read(MEMO).then((stored) => {
      memo = stored;
      return memo?.token ? null : remember({ token: `local-${newId()}` });
    });
    const timer = setInterval(ask, ASK_EVERY);
    stops = [() => clearInterval(timer), onForeground(ask)];
    await loading;
    ask();
    return memo.token;
  };

  return {
    register,
    emit,
    onMessage: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister: () => {
      handlers.clear();
      stops.forEach((stop) => stop());
    },
  };
};
