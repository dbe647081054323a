import type { ExecuteSql } from '../../models/services/coreServices';

// drizzle quotes every table name, and raw SQL in this app does too.
const READ_PATTERN = /\b(?:from|join)\s+"(\w+)"/gi;
const WRITE_PATTERN = /\b(?:into|update|delete\s+from)\s+"(\w+)"/i;

type Tracked<Result> = { result: Result; tableNames: string[] };

type TableTracker = {
  executeSql: ExecuteSql;
  trackReads: <Result>(callback: () => Result) => Tracked<Result>;
  trackWrites: <Result>(callback: () => Result) => Tracked<Result>;
};

/** Records the tables that statements touch, so that no caller has to list them. */
export function createTableTracker(executeSql: ExecuteSql): TableTracker {
  const readScopes: Set<string>[] = [];
  const writeScopes: Set<string>[] = [];

  function track<Result>(scopes: Set<string>[], callback: () => Result) {
    const tableNames = new Set<string>();
    scopes.push(tableNames);
    try {
      return { result: callback(), tableNames: [...tableNames] };
    } finally {
      scopes.pop();
    }
  }

  return {
    trackReads: callback => track(readScopes, callback),
    trackWrites: callback => track(writeScopes, callback),
    executeSql: (source, parameters) => {
      for (const scope of readScopes) {
        for (const [, tableName = ''] of source.matchAll(READ_PATTERN)) {
          scope.add(tableName);
        }
      }
      const result = executeSql(source, parameters);
      const writtenTableName = WRITE_PATTERN.exec(source)?.[1];
      if (writtenTableName && result.changeCount > 0) {
        writeScopes.forEach(scope => scope.add(writtenTableName));
      }
      return result;
    },
  };
}
