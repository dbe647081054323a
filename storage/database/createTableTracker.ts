import type { ExecuteSql } from '../../models/services/coreServices';
import type { Database } from './types';

// drizzle quotes every table name, and raw SQL in this app does too.
const READ_PATTERN = /\b(?:from|join)\s+"(\w+)"/gi;
const WRITE_PATTERN = /\b(?:into|update|delete\s+from)\s+"(\w+)"/i;

type TableTracker = Pick<Database, 'executeSql' | 'trackReads'> & {
  /** Returns the tables in which a row changed since the last call. */
  takeWrittenNames: () => string[];
};

/** Records the tables that statements touch, so that no caller has to list them. */
export function createTableTracker(executeSql: ExecuteSql): TableTracker {
  const readScopes: Set<string>[] = [];
  // Sources, so that a statement that runs once per record is matched only once.
  const writeSources = new Set<string>();

  return {
    trackReads: read => {
      const tableNames = new Set<string>();
      readScopes.push(tableNames);
      try {
        return { result: read(), tableNames: [...tableNames] };
      } finally {
        readScopes.pop();
      }
    },
    takeWrittenNames: () => {
      const tableNames = [...writeSources].flatMap(
        source => WRITE_PATTERN.exec(source)?.[1] ?? [],
      );
      writeSources.clear();
      return [...new Set(tableNames)];
    },
    executeSql: (source, parameters) => {
      for (const scope of readScopes) {
        for (const [, tableName = ''] of source.matchAll(READ_PATTERN)) {
          scope.add(tableName);
        }
      }
      const result = executeSql(source, parameters);
      if (result.changeCount > 0) {
        writeSources.add(source);
      }
      return result;
    },
  };
}
