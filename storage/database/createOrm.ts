import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { ExecuteSql, SqlValue } from '../../models/services/coreServices';

/** Adapts `executeSql` to the part of expo-sqlite that drizzle's Expo driver calls. */
export function createOrm(executeSql: ExecuteSql): ExpoSQLiteDatabase {
  const prepareSync = (source: string) => ({
    executeForRawResultSync: (parameters: SqlValue[]) => ({
      getAllSync: () => executeSql(source, parameters).rows,
    }),
    executeSync: (parameters: SqlValue[]) => {
      const { columnNames, rows, changeCount } = executeSql(source, parameters);
      const objects = rows.map(row =>
        Object.fromEntries(
          columnNames.map((name, index) => [name, row[index]]),
        ),
      );
      return {
        changes: changeCount,
        getAllSync: () => objects,
        getFirstSync: () => objects[0],
      };
    },
  });
  return drizzle({ prepareSync } as unknown as SQLiteDatabase);
}
