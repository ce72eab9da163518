import initSqlJs, { type Database } from 'sql.js';

import type { SqlDriver, SqlValue } from '../src/services/device/sqlDriver';

const sqlJs = initSqlJs();

/** Real SQLite in memory. A database keeps its content across `close` and `open`, like a file. */
export function createSqlJsDriver(): SqlDriver & { listDatabaseNames(): string[] } {
  const databases = new Map<string, Database>();
  return {
    async open(databaseName) {
      const database = databases.get(databaseName) ?? new (await sqlJs).Database();
      databases.set(databaseName, database);
      return {
        execute: async (sql) => void database.exec(sql),
        run: async (sql, parameters) => void database.run(sql, parameters),
        async selectAll<Row>(sql: string, parameters: SqlValue[]) {
          const statement = database.prepare(sql, parameters);
          const rows: Row[] = [];
          while (statement.step()) rows.push(statement.getAsObject() as Row);
          statement.free();
          return rows;
        },
        close: async () => undefined,
      };
    },
    delete: async (databaseName) => void databases.delete(databaseName),
    listDatabaseNames: () => [...databases.keys()],
  };
}
