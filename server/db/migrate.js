import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';
import { createFirstTables } from './migrations/001-first-tables.js';
import { createDeploymentTable } from './migrations/002-deployment.js';

const MIGRATIONS = { '001-first-tables': createFirstTables, '002-deployment': createDeploymentTable };

/** Throws if the database has a migration that this release does not know. It only reads. */
export const refuseNewerDatabase = async (db) => {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return;
  const applied = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute();
  const unknown = applied.find(({ name }) => !Object.hasOwn(MIGRATIONS, name));
  if (!unknown) return;
  throw new Error(
    `This database is from a newer release of Cleaner Jobs (it has migration ${unknown.name}). ` +
      'Nothing was changed. Install that release, or restore an older backup.',
  );
};

export const migrate = async (db, engine) => {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (trx) => up(trx, engine) }]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
};
