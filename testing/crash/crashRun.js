import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE } from '#rules/time.js';
import { openDatabase } from '#server/db/openDatabase.js';
import { startPostgresCluster } from '../postgresCluster.js';
import { openSite } from '../production.js';
import { checkBooks } from './checkBooks.js';
import { createFleet } from './createFleet.js';
import { openBank } from './openBank.js';
import { openWorker } from './openWorker.js';
import { stockCleaner } from './stockCleaner.js';

const JOBS_PER_KILL = 2;
const LATEST_KILL = 600;
const FAILING_PAYOUTS = 0.25;
const DUE_COLUMNS = { jobs: 'captureDueAt', withdrawals: 'checkAt' };

// Opened only briefly, so that on SQLite the killed server is the last to hold the file.
const withDatabase = async (url, work) => {
  const db = await openDatabase(url);
  return work(db).finally(() => db.destroy());
};

/** Skips the minute that the server waits before asking the bank again. Gives how many payments are open. */
const hurryOpenPayments = async (db) => {
  let open = 0;
  for (const [table, column] of Object.entries(DUE_COLUMNS)) {
    const due = db
      .updateTable(table)
      .set({ [column]: 0 })
      .where(column, 'is not', null);
    open += (await due.returning('id').execute()).length;
  }
  return open;
};

const repeatUntil = async (what, attempt) => {
  const deadline = Date.now() + 2 * MINUTE;
  while (!(await attempt())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting until ${what}.`);
    await pause(100);
  }
};

/**
 * Kills `cleaner-jobs serve` with SIGKILL `kills` times while `phones` complete jobs and withdraw, then checks
 * the books. On PostgreSQL there are two servers, and the database crashes once too. `t.after` cleans up.
 */
export const crashRun = async (t, { engine, kills, phones }) => {
  const site = await openSite(t, 'sqlite');
  const bank = await openBank(t);
  const cluster = engine === 'postgres' ? await startPostgresCluster() : null;
  const url = cluster?.url ?? site.env.DATABASE_URL;
  const fleet = createFleet({ ...site.env, ...bank.env, DATABASE_URL: url }, cluster ? 2 : 1);
  const workers = [];
  const everyone = (work) => Promise.all(workers.map(work));

  try {
    const cleaners = await withDatabase(url, (db) =>
      Promise.all(
        Array.from({ length: phones }, () =>
          stockCleaner({ db, payments: bank.payments }, kills * JOBS_PER_KILL),
        ),
      ),
    );
    await fleet.fill();
    for (const cleaner of cleaners) workers.push(await openWorker(cleaner, fleet.adapter));

    for (let round = 0; round < kills; round += 1) {
      bank.payments.behaviour.payout = Math.random() < FAILING_PAYOUTS ? 'fail' : 'ok';
      // In the other rounds, the next server is the first to open what the kill left.
      if (round % 2 === 1) await withDatabase(url, hurryOpenPayments);
      await fleet.fill();
      const working = everyone((worker) => worker.work(JOBS_PER_KILL));
      const soon = (crash) => pause(Math.random() * LATEST_KILL).then(crash);
      const crashesDatabase = cluster && round === Math.floor(kills / 2);
      await Promise.all([working, soon(fleet.crashOne), crashesDatabase && soon(cluster.restart)]);
    }

    await fleet.fill();
    await repeatUntil('the phones have sent everything', async () => {
      await everyone((worker) => worker.catchUp());
      return workers.every((worker) => worker.isCaughtUp());
    });
    // Only the server's own sweep, which runs as it starts, finishes what the kills left open.
    await repeatUntil('every payment has settled', async () => {
      await fleet.stop();
      if ((await withDatabase(url, hurryOpenPayments)) === 0) return true;
      await fleet.fill();
      await pause(1000);
      return false;
    });
    return { ...fleet.tally, ...(await withDatabase(url, (db) => checkBooks(db, bank, workers))) };
  } finally {
    await everyone((worker) => worker.close());
    await fleet.stop();
    await cluster?.stop();
  }
};
