import type { SqlValue } from '../../models/services/coreServices';

export const MAXIMUM_STATEMENT_COUNT = 200;

type StatementCacheOptions<Statement, Result> = {
  prepare: (source: string) => Statement;
  /** Must read every row, so that the statement holds no lock afterwards. */
  execute: (statement: Statement, parameters: SqlValue[]) => Result;
  finalize?: (statement: Statement) => void;
};

/** Returns an executor that reuses the most recently used statements. */
export function createStatementCache<Statement, Result>({
  prepare,
  execute,
  finalize,
}: StatementCacheOptions<Statement, Result>): (
  source: string,
  parameters: SqlValue[],
) => Result {
  const statements = new Map<string, Statement>();

  function evictOldest(): void {
    const [oldest] = statements;
    if (oldest) {
      statements.delete(oldest[0]);
      finalize?.(oldest[1]);
    }
  }

  return (source, parameters) => {
    if (statements.size >= MAXIMUM_STATEMENT_COUNT && !statements.has(source)) {
      evictOldest();
    }
    const statement = statements.get(source) ?? prepare(source);
    statements.delete(source);
    try {
      const result = execute(statement, parameters);
      statements.set(source, statement);
      return result;
    } catch (error) {
      // Finalizing repeats a statement's last error, which must not reach a later caller.
      finalize?.(statement);
      throw error;
    }
  };
}
