import { openDatabase } from '../storage/database/openDatabase';
import type { TestContext } from './createTestContext';
import type { Services } from '../models/services/services';

type Storage = Pick<Services, 'executeSql' | 'files'>;

/**
 * Makes the `stepNumber`th next step that matches `pattern` fail, counting from 1.
 * A step is a SQL statement or a file write. The returned function ends the
 * fault and reports whether it occurred.
 */
export type FailStep = (stepNumber: number, pattern?: RegExp) => () => boolean;

/** Replaces members of `services`, so it must precede `openDatabase`. */
export function injectFaults(services: Storage): FailStep {
  const { executeSql, files } = services;
  const { openWriter } = files;
  let onStep: ((description: string) => void) | null = null;

  function watchFileWrite<Parameters extends unknown[], Result>(
    write: (...parameters: Parameters) => Result,
  ) {
    return (...parameters: Parameters): Result => {
      onStep?.('file write');
      return write(...parameters);
    };
  }

  const executeWatchedSql: Storage['executeSql'] = (source, parameters) => {
    onStep?.(source);
    return executeSql(source, parameters);
  };
  Object.assign(services, { executeSql: executeWatchedSql });
  // In place, because the other stand-ins hold this object.
  Object.assign(files, {
    write: watchFileWrite(files.write),
    copy: watchFileWrite(files.copy),
    move: watchFileWrite(files.move),
    openWriter: watchFileWrite((uri: string) => {
      const writer = openWriter(uri);
      return { ...writer, append: watchFileWrite(writer.append) };
    }),
  });

  return (stepNumber, pattern = /./) => {
    let stepCount = 0;
    onStep = description => {
      if (pattern.test(description)) {
        stepCount += 1;
        if (stepCount === stepNumber) {
          throw new Error('database or disk is full');
        }
      }
    };
    return () => {
      onStep = null;
      return stepCount >= stepNumber;
    };
  };
}

export type FaultyContext = TestContext & { failStep: FailStep };

/** Opens the database of `context` again, with faults injected. */
export async function reopenWithFaults({
  services,
}: TestContext): Promise<FaultyContext> {
  const failStep = injectFaults(services);
  return { services, database: await openDatabase(services), failStep };
}

type FaultScenario = {
  createContext: () => Promise<TestContext>;
  run: (context: TestContext) => unknown;
  /** `error` is what `run` threw, or `null` if it reported success despite the fault. */
  verify: (context: TestContext, error: unknown) => Promise<void> | void;
};

/** Runs the scenario on a new device once for each of its steps, and returns how many there are. */
export async function failEachStep({
  createContext,
  run,
  verify,
}: FaultScenario): Promise<number> {
  for (let stepNumber = 1; ; stepNumber += 1) {
    const context = await reopenWithFaults(await createContext());
    const endFault = context.failStep(stepNumber);
    let error: unknown = null;
    try {
      await run(context);
    } catch (caught) {
      error = caught;
    }
    if (!endFault()) {
      expect(error).toBeNull();
      return stepNumber - 1;
    }
    await verify(context, error);
  }
}
