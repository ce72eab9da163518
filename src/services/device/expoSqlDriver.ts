import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from './sqlDriver';

export const expoSqlDriver: SqlDriver = {
  async open(databaseName) {
    const database = await openDatabaseAsync(databaseName);
    return {
      execute: (sql) => database.execAsync(sql),
      run: async (sql, parameters) => void (await database.runAsync(sql, parameters)),
      selectAll: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  delete: (databaseName) => deleteDatabaseAsync(databaseName),
};
