import {
  createStatementCache,
  MAXIMUM_STATEMENT_COUNT,
} from './createStatementCache';

function createExecutor() {
  const prepare = jest.fn((source: string) => source);
  const execute = jest.fn();
  const finalize = jest.fn();
  const executeSql = createStatementCache({ prepare, execute, finalize });
  return { executeSql, prepare, execute, finalize };
}

test('prepares a repeated statement once', () => {
  const { executeSql, prepare, execute } = createExecutor();

  executeSql('select ?', [1]);
  executeSql('select ?', [2]);

  expect(prepare).toHaveBeenCalledTimes(1);
  expect(execute).toHaveBeenLastCalledWith('select ?', [2]);
});

test('finalizes the least recently used statement when it is full', () => {
  const { executeSql, finalize } = createExecutor();
  for (let index = 0; index < MAXIMUM_STATEMENT_COUNT; index += 1) {
    executeSql(`select ${index}`, []);
  }

  executeSql('select 0', []);
  executeSql('commit', []);

  expect(finalize.mock.calls).toEqual([['select 1']]);
});

test('finalizes a statement that failed, and prepares it again', () => {
  const { executeSql, prepare, execute, finalize } = createExecutor();
  execute.mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });

  expect(() => executeSql('commit', [])).toThrow('disk is full');
  executeSql('commit', []);

  expect(finalize.mock.calls).toEqual([['commit']]);
  expect(prepare).toHaveBeenCalledTimes(2);
});
