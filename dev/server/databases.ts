import dotenv from 'dotenv';
import pg from 'pg';
import { getErrorMessage } from '../../server/src/platform/errors';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
const MAINTENANCE_DATABASE_NAME = 'postgres';

/** Development and tests use the server in DATABASE_URL, but never the database that it names. */
function getDatabaseUrl(databaseName: string): string {
  dotenv.config({ quiet: true });
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenance(operation: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await operation(client);
  } catch (cause) {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${getErrorMessage(cause)}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres for a user with CREATEDB.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

export function assertDatabaseServerReachable(): Promise<void> {
  return runMaintenance((client) => client.query('SELECT 1'));
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  await runMaintenance(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  });
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenance((client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
