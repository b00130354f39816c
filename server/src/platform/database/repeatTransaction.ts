import type { DataSource, EntityManager } from 'typeorm';

/** Runs `processNext` in a new transaction each time, until it returns false. */
export async function repeatTransaction(
  database: DataSource,
  processNext: (manager: EntityManager) => Promise<boolean>,
): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await database.transaction(processNext);
}
