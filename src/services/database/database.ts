import { Semaphore } from 'async-mutex';

import type { SqlDriver, SqlExecutor, SqlValue } from '../device/sqlDriver';

const MAX_CONCURRENT_READS = 16;

export interface Database {
  selectAll<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/**
 * Opens `databaseName` and applies the `migrations` that it has not run yet.
 * Reads overlap, but a transaction takes the whole semaphore, so no other statement can join it.
 */
export async function openDatabase(
  driver: SqlDriver,
  databaseName: string,
  migrations: readonly string[],
): Promise<Database> {
  const connection = await driver.open(databaseName);
  const semaphore = new Semaphore(MAX_CONCURRENT_READS);
  const runAlone = <Result>(task: () => Promise<Result>) =>
    semaphore.runExclusive(task, MAX_CONCURRENT_READS);

  const database: Database = {
    selectAll: (sql, parameters) =>
      semaphore.runExclusive(() => connection.selectAll(sql, parameters)),
    runTransaction: (task) =>
      runAlone(async () => {
        await connection.execute('BEGIN');
        try {
          const result = await task(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          await connection.execute('ROLLBACK');
          throw error;
        }
      }),
    close: () => runAlone(() => connection.close()),
  };

  await applyMigrations(database, migrations);
  return database;
}

async function applyMigrations(database: Database, migrations: readonly string[]): Promise<void> {
  const [row] = await database.selectAll<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new Error(
      `Schema version ${schemaVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  if (schemaVersion === migrations.length) return;

  await database.runTransaction(async (transaction) => {
    for (const migration of migrations.slice(schemaVersion)) await transaction.execute(migration);
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
