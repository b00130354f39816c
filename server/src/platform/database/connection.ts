import { Logger as WorkerLogger, runMigrations as runWorkerMigrations } from 'graphile-worker';
import pg from 'pg';
import { DataSource, type EntitySchema } from 'typeorm';
import { getErrorMessage } from '../errors';
import { CreateSchema1799400000000 } from './migrations/1799400000000-CreateSchema';
import { PostgresNamingStrategy } from './namingStrategy';

const CONNECT_TIMEOUT_MS = 10_000;
const MIGRATION_LOCK_NAME = 'vigenta:migrations';

// By default pg parses a `date` as local midnight, which shifts it by the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

interface DatabaseOptions {
  url: string;
  poolSize: number;
  entities: EntitySchema[];
}

/** The advisory lock makes instances that start together migrate one after another. */
async function runMigrations(database: DataSource, url: string): Promise<void> {
  await database.transaction(async (lockManager) => {
    await lockManager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [MIGRATION_LOCK_NAME]);
    await database.runMigrations({ transaction: 'all' });
    await runWorkerMigrations({ connectionString: url, logger: new WorkerLogger(() => () => {}) });
  });
}

/** Connects, and applies the pending migrations. */
export async function openDatabase(options: DatabaseOptions): Promise<DataSource> {
  const database = new DataSource({
    ...options,
    type: 'postgres',
    driver: pg,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    installExtensions: false,
    namingStrategy: new PostgresNamingStrategy(),
    migrations: [CreateSchema1799400000000],
    // An undefined condition must never widen a query to every row.
    invalidWhereValuesBehavior: { null: 'throw', undefined: 'throw' },
  });
  try {
    await database.initialize();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL (${getErrorMessage(cause)}). Check that it is running and that DATABASE_URL is correct.`,
      { cause },
    );
  }
  await runMigrations(database, options.url);
  return database;
}
