import { createClock } from './createClock.js';
import { wipeOtherCaches } from './createCache.js';
import { createLine } from './createLine.js';
import { createLane } from './inOrder.js';
import { openWorkday } from './openWorkday.js';

/**
 * Everything the app does apart from drawing: who is signed in, the clock, the connection and the workday.
 * `device` gives `storage`, `vault`, `deviceNow`, `timers`, `random`, `newId` and `report`.
 * `phase` is `opening`, `locked` (the keychain cannot be read), `signedOut` or `signedIn`.
 */
export const createPhone = ({ device, connect, onChange }) => {
  const { vault, storage, report } = device;
  let state = { phase: 'opening', session: null, workday: null, wasSignedOutByServer: false };
  // Opening, signing in and signing out take turns, so an event that arrives meanwhile finds a whole state.
  const lane = createLane();

  const become = (next) => {
    state = { session: null, workday: null, wasSignedOutByServer: false, ...next };
    onChange();
  };

  const catchUp = () => Promise.all([state.workday?.wake(), state.workday?.refreshJobs()]);

  const clock = createClock(device);
  const line = createLine({
    device,
    clock,
    ping: () => api.ping(),
    onChange,
    onReconnect: catchUp,
    onSuccess: () => state.workday?.hasWaiting() && state.workday.wake(),
  });
  const api = connect({ line, timers: device.timers });

  // Another tab may have signed someone else in since.
  const ifVaultHolds = async (session, change) => {
    if ((await vault.read())?.refreshToken === session.refreshToken) await change();
  };

  const leave = async ({ wasSignedOutByServer }) => {
    const { session, workday } = state;
    await workday.close();
    become({ phase: 'signedOut', wasSignedOutByServer });
    const held = await vault.read().catch(report);
    const otherTab = held?.refreshToken === session.refreshToken ? null : held;
    await wipeOtherCaches(storage, otherTab?.cleanerId).catch(report);
  };

  const enter = async (session) => {
    const { cleanerId } = session;
    const whileCurrent = (task) => lane(() => state.session === session && task()).catch(report);
    const accountApi = api.forSession({
      session,
      now: clock.now,
      onRenewed: (renewed) => whileCurrent(() => ifVaultHolds(session, () => vault.write(renewed))),
      onRefused: () =>
        whileCurrent(async () => {
          await ifVaultHolds(session, vault.clear).catch(report);
          await leave({ wasSignedOutByServer: true });
        }),
    });
    const workday = await openWorkday({
      device,
      cleanerId,
      api: accountApi,
      clock,
      isOnline: line.isOnline,
      onChange,
    });
    become({ phase: 'signedIn', session, workday });
  };

  const open = () =>
    lane(async () => {
      if (state.phase !== 'opening' && state.phase !== 'locked') return;
      let session;
      try {
        [session] = await Promise.all([vault.read(), clock.load()]);
      } catch (error) {
        report(error);
        become({ phase: 'locked' });
        return;
      }
      if (session) await enter(session);
      else become({ phase: 'signedOut' });
      // Finishes a sign-out that was cut short.
      await wipeOtherCaches(storage, session?.cleanerId).catch(report);
    });

  const signIn = async (email, code) => {
    const { cleanerId, accessToken, refreshToken } = await api.verify(email, code);
    const session = { cleanerId, email, accessToken, refreshToken, accessIssuedAt: clock.now() };
    await lane(async () => {
      await vault.write(session);
      await state.workday?.close();
      await enter(session);
    });
    catchUp();
  };

  const signOut = () =>
    lane(async () => {
      const { session } = state;
      if (!session) return;
      await ifVaultHolds(session, vault.clear);
      // With no signal the tokens cannot be revoked, but they are gone from this phone and lapse by themselves.
      api.signOut(session.refreshToken).catch(report);
      await leave({ wasSignedOutByServer: false });
    });

  return {
    clock,
    getState: () => ({ ...state, online: line.isOnline() }),
    requestCode: api.requestCode,
    signIn,
    signOut,
    /** The way out when the keychain never opens. The queue waits for its owner, as after any sign-out. */
    abandonLockedSession: () => lane(() => state.phase === 'locked' && become({ phase: 'signedOut' })),
    /** For a launch, a return to the foreground or the background task. Resolves when the attempt is over. */
    resume: () => open().then(catchUp),
    /** For any word from the system about the network. It is only a hint, so the server is asked. */
    checkLine: () => Promise.all([line.check(), state.workday?.wake()]),
    trustPhoneClock: () => {
      clock.dropCorrection();
      onChange();
    },
    close: () => {
      line.close();
      return state.workday?.close();
    },
  };
};
