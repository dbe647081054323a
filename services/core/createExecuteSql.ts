import { openDatabaseSync } from 'expo-sqlite';
import type { SQLiteDatabase } from 'expo-sqlite';
import { CONNECTION_PRAGMAS } from './connectionPragmas';
import { createStatementCache } from './createStatementCache';
import type { ExecuteSql } from '../../models/services/coreServices';

function openConnection(): SQLiteDatabase {
  const connection = openDatabaseSync('straight-time.db');
  connection.execSync(CONNECTION_PRAGMAS);
  return connection;
}

export function createExecuteSql(): ExecuteSql {
  // Opened on first use, so that a failure reaches the recovery screen.
  let connection: SQLiteDatabase | null = null;
  return createStatementCache({
    prepare: source => {
      connection ??= openConnection();
      const statement = connection.prepareSync(source);
      return { statement, columnNames: statement.getColumnNamesSync() };
    },
    execute: ({ statement, columnNames }, parameters) => {
      const result = statement.executeForRawResultSync(parameters);
      return {
        columnNames,
        rows: result.getAllSync(),
        changeCount: result.changes,
      };
    },
    finalize: ({ statement }) => statement.finalizeSync(),
  });
}
