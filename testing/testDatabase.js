import { randomUUID } from 'node:crypto';
import pg from 'pg';

const { TEST_POSTGRES_URL } = process.env;

export const ENGINE = TEST_POSTGRES_URL ? 'postgres' : 'sqlite';

const administer = async (statement) => {
  const client = new pg.Client(TEST_POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** An empty database: on the PostgreSQL server at TEST_POSTGRES_URL if that is set, else SQLite in memory. */
export const createTestDatabase = async () => {
  if (ENGINE === 'sqlite') return { url: 'sqlite::memory:', drop: async () => undefined };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(TEST_POSTGRES_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
};
