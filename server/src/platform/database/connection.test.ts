import { beforeEach, expect, it } from 'vitest';
import { createTestEnvironment } from '../../../../test/support/testEnvironment';
import { ENTITIES } from '../../entities';
import { openDatabase } from './connection';

let databaseUrl: string;

beforeEach(async () => {
  const environment = await createTestEnvironment();
  databaseUrl = environment.settings.databaseUrl;
  return environment.destroy;
});

const openTestDatabase = () => openDatabase({ url: databaseUrl, poolSize: 2, entities: ENTITIES });

it('migrates to exactly the schema that the entities declare', async () => {
  const database = await openTestDatabase();
  const { upQueries } = await database.driver.createSchemaBuilder().log();
  await database.destroy();
  expect(upQueries).toEqual([]);
});

it('applies each migration once when several instances start together', async () => {
  const databases = await Promise.all([openTestDatabase(), openTestDatabase(), openTestDatabase()]);
  const appliedMigrations = await databases[0].query('SELECT name FROM migrations');
  await Promise.all(databases.map((database) => database.destroy()));
  expect(appliedMigrations).toHaveLength(databases[0].migrations.length);
});
