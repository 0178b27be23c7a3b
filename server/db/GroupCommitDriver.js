import { setImmediate as othersHaveRun } from 'node:timers/promises';
import { SqliteDriver } from 'kysely';

/**
 * Lets transactions that arrive together share one write to disk, as PostgreSQL does by itself. Each runs as
 * a savepoint in a shared transaction. No caller, a reader included, gets its answer until that has been
 * committed, and if the commit fails they all fail.
 */
export class GroupCommitDriver extends SqliteDriver {
  #database;
  #commit = null;

  constructor(database) {
    super({ database });
    this.#database = database;
    // What a savepoint would undo is of no use after a crash, so it need not go to a file.
    this.#run('pragma temp_store = memory');
  }

  async beginTransaction() {
    if (!this.#commit) {
      this.#run('begin');
      this.#commit = this.#commitSoon();
    }
    this.#run('savepoint member');
  }

  async commitTransaction() {
    this.#run('release member');
  }

  async rollbackTransaction() {
    // After some faults, a full disk for one, SQLite has already rolled everything back.
    if (!this.#database.inTransaction) return;
    this.#run('rollback to member');
    this.#run('release member');
  }

  async releaseConnection() {
    await Promise.all([this.#commit, super.releaseConnection()]);
  }

  async #commitSoon() {
    await othersHaveRun();
    await this.acquireConnection();
    try {
      this.#run('commit');
    } catch (error) {
      if (this.#database.inTransaction) this.#run('rollback');
      throw error;
    } finally {
      this.#commit = null;
      await super.releaseConnection();
    }
  }

  #run(sql) {
    this.#database.prepare(sql).run([]);
  }
}
