import {randomUUID} from 'node:crypto';
import pg from 'pg';

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export async function runAsAdmin(statement: string) {
  const admin = new pg.Client(TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** An empty database of its own, on the PostgreSQL that TEST_DATABASE_URL names. */
export async function createScratchPostgres() {
  const name = `journal_test_${randomUUID().replaceAll('-', '')}`;
  await runAsAdmin(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL!);
  url.pathname = name;
  return {name, url: url.href, drop: () => runAsAdmin(`drop database ${name} with (force)`)};
}
