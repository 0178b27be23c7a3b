import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { MINIMUM_WITHDRAWAL } from '#rules/withdrawal.js';
import { createApi } from '../../src/api/createApi.js';
import { createPhone } from '../../src/sync/createPhone.js';
import { storageOver } from '../fakeHandset.js';

const aMoment = () => pause(Math.random() * 250);

/** A cleaner at work, with the app's own queue and client on real time. It notes all that it was promised. */
export const openWorker = async ({ jobs, ...session }, adapter) => {
  const taps = [];
  const withdrawals = [];
  const device = {
    storage: storageOver(new Map()),
    vault: { read: async () => session, write: async () => undefined },
    deviceNow: Date.now,
    timers: { setTimeout, clearTimeout },
    random: Math.random,
    newId: () => taps[taps.push(randomUUID()) - 1],
    report: (error) => process.stderr.write(`A phone reported: ${error.message}\n`),
  };
  const connect = (connection) => createApi({ adapter, ...connection });
  const phone = createPhone({ device, connect, onChange: () => undefined });
  await phone.resume();
  const { workday } = phone.getState();
  const toDo = [...jobs];
  let unanswered = null;

  // Until the server has said yes or no, the same withdrawal is sent again.
  const withdraw = async () => {
    unanswered ??= { actionId: randomUUID(), amount: MINIMUM_WITHDRAWAL + withdrawals.length };
    try {
      const { id } = await workday.api.earnings.withdraw(unanswered.amount, unanswered.actionId);
      withdrawals.push({ id, ...unanswered });
      unanswered = null;
    } catch (error) {
      if (!('status' in error)) throw error;
      if (error.isRefusal) unanswered = null;
    }
  };

  const cleanHomes = async (count) => {
    for (const { id } of toDo.splice(0, count)) {
      await workday.start(id);
      await aMoment();
      await workday.complete(id, `Finished ${id}`);
      await aMoment();
    }
  };

  return {
    cleanerId: session.cleanerId,
    jobs,
    taps,
    withdrawals,
    work: (jobCount) => Promise.all([workday.sendNow(), cleanHomes(jobCount), aMoment().then(withdraw)]),
    catchUp: () => Promise.all([workday.sendNow(), unanswered && withdraw()]),
    isCaughtUp: () => !workday.hasWaiting() && !unanswered,
    close: phone.close,
  };
};
