import type pg from 'pg';
import type { EntityManager } from 'typeorm';

type PreparedQuery<Row> = (manager: EntityManager, values: unknown[]) => Promise<Row[]>;

/**
 * Defines a statement that PostgreSQL plans once for each connection, which TypeORM cannot request.
 * It is for the statements of every list and save, which take longer to build and plan than to run.
 */
export function definePreparedQuery<Row = unknown>(name: string, text: string): PreparedQuery<Row> {
  return async (manager, values) => {
    const queryRunner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
    try {
      const client: pg.PoolClient = await queryRunner.connect();
      return (await client.query({ name, text, values })).rows;
    } finally {
      if (queryRunner !== manager.queryRunner) await queryRunner.release();
    }
  };
}
