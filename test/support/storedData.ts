import { readdir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import type { TestServer } from './testServer';

type Server = Pick<TestServer, 'context'>;

/** Lists every file on disk, unfinished uploads included. */
export async function listStoredFileIds({ context }: Server) {
  const entries = await readdir(context.settings.filesDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();
}

/** Returns every row of every application table as one text. */
export async function dumpDatabase({ context: { database } }: Server) {
  const tables = [];
  for (const { tableName } of database.entityMetadatas) {
    tables.push(await database.query(`SELECT * FROM ${tableName}`));
  }
  return JSON.stringify(tables);
}

/** Resolves once a query of the server waits for a lock that another transaction holds. */
export async function waitForBlockedQuery({ context: { database } }: Server) {
  const sql = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  while ((await database.query(sql)).length === 0) await sleep(10);
}
