import { Migrator } from 'kysely';
import { createFirstTables } from './migrations/001-first-tables.js';

const MIGRATIONS = { '001-first-tables': createFirstTables };

export const migrate = async (db, engine) => {
  // Kysely wraps migrations in a transaction on PostgreSQL only; SQLite needs one too to survive a crash.
  const atomically = (handle, work) =>
    handle.isTransaction ? work(handle) : handle.transaction().execute(work);
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [
      name,
      { up: (handle) => atomically(handle, (trx) => up(trx, engine)) },
    ]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
};
