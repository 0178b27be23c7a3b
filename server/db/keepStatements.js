import { promisify } from 'node:util';

// Bulk statements differ with each count of values, so keeping them would fill memory for no gain.
const MOST_VALUES = 40;
const PLAN_OUTDATED = '0A000';

// The driver's own row objects take longer to make than the query takes to run.
const rowReader = (statement) => {
  let [names, emptyRow] = [[], {}];
  const toRow = (values) => {
    // What `select *` gives changes when a migration adds a column.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      emptyRow = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...emptyRow };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  };
  statement.raw();
  return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) };
};

/** A better-sqlite3 database as Kysely uses it, but preparing each statement only once. */
export const keepingSqliteStatements = (database) => {
  const kept = new Map();
  const prepare = (sql) => {
    const statement = database.prepare(sql);
    const prepared = statement.reader ? rowReader(statement) : statement;
    if (sql.split('?').length - 1 <= MOST_VALUES) kept.set(sql, prepared);
    return prepared;
  };
  return {
    prepare: (sql) => kept.get(sql) ?? prepare(sql),
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
};

/** A pg `Client` class that names its statements, so that PostgreSQL parses each only once a connection. */
export const keepingPostgresStatements = (Client) => {
  const names = new Map();
  let named = 0;
  // With pg's own promises every result stays in memory until a full collection, some 60 MB under load.
  const send = promisify(Client.prototype.query);
  return class extends Client {
    async query(text, values = []) {
      if (values.length === 0 || values.length > MOST_VALUES) return send.call(this, text, values);
      if (!names.has(text)) names.set(text, `statement_${(named += 1)}`);
      try {
        return await send.call(this, { name: names.get(text), text }, values);
      } catch (error) {
        // Another process has migrated a table. Under their old names, its statements would fail for good.
        if (error.code === PLAN_OUTDATED) names.clear();
        throw error;
      }
    }
  };
};
