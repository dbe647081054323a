import type { Database } from 'sql.js';
import type {
  ExecuteSql,
  SqlValue,
} from '../../../models/services/coreServices';

/** Real SQLite, compiled to WebAssembly. */
export function createSqlJsExecutor(connection: Database): ExecuteSql {
  return (source, parameters) => {
    const statement = connection.prepare(source, parameters);
    try {
      const rows: SqlValue[][] = [];
      while (statement.step()) {
        rows.push(statement.get() as SqlValue[]);
      }
      return {
        columnNames: statement.getColumnNames(),
        rows,
        changeCount: connection.getRowsModified(),
      };
    } finally {
      statement.free();
    }
  };
}
