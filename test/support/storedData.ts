import { readdir } from 'node:fs/promises';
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
