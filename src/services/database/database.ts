import { Mutex } from 'async-mutex';

import type { SqlDriver, SqlExecutor, SqlValue } from '../device/sqlDriver';

export interface Database {
  selectAll<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/**
 * Opens `databaseName` and applies the `migrations` that it has not run yet.
 * Every access holds one mutex, so no statement can join another caller's transaction.
 */
export async function openDatabase(
  driver: SqlDriver,
  databaseName: string,
  migrations: readonly string[],
): Promise<Database> {
  const connection = await driver.open(databaseName);
  const mutex = new Mutex();

  const database: Database = {
    selectAll: (sql, parameters) => mutex.runExclusive(() => connection.selectAll(sql, parameters)),
    runTransaction: (task) =>
      mutex.runExclusive(async () => {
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
    close: () => mutex.runExclusive(() => connection.close()),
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
