import { toFailure } from '../data/errors/AppError';
import { toTags } from './api';
import type { Failure } from '../data/errors/AppError';
import type { Page } from '../models/page';
import type { Context } from '../operations/context';

const PAGE_SIZE = 50;

type ThunkApi = { extra: unknown };
type Outcome<Result> = { data: Result } | { error: Failure };

async function catchFailure<Result>(
  { services }: Context,
  run: () => Promise<Result> | Result,
): Promise<Outcome<Result>> {
  try {
    // RTK Query rejects `undefined` as data.
    return { data: ((await run()) ?? null) as Result };
  } catch (error) {
    const failure = toFailure(error);
    if (failure.code === 'unexpected') {
      services.logError(error);
    }
    return { error: failure };
  }
}

/** A synchronous read. It runs again when a table that it has read changes. */
export function defineQuery<Result, Argument = void>(
  read: (context: Context, argument: Argument) => Result,
) {
  return {
    queryFn: async (argument: NoInfer<Argument>, thunkApi: ThunkApi) => {
      const context = thunkApi.extra as Context;
      // A failed read keeps its tags, so that restoring a deleted record runs it again.
      const { result, tableNames } = context.database.trackReads(() =>
        catchFailure(context, () => read(context, argument)),
      );
      return { ...(await result), meta: tableNames };
    },
    providesTags: (
      _result: unknown,
      _error: unknown,
      _argument: unknown,
      meta: unknown,
    ) => toTags((meta as string[] | undefined) ?? []),
  };
}

/** A `defineQuery` for `build.infiniteQuery`, whose `read` returns one page of rows. */
export function definePagedQuery<Row, Argument = void>(
  read: (context: Context, argument: Argument, page: Page) => Row[],
) {
  return {
    ...defineQuery(
      (context, request: { queryArg: NoInfer<Argument>; pageParam: Page }) =>
        read(context, request.queryArg, request.pageParam),
    ),
    infiniteQueryOptions: {
      initialPageParam: { offset: 0, limit: PAGE_SIZE },
      getNextPageParam: (
        rows: Row[],
        _pages: Row[][],
        { offset, limit }: Page,
      ) =>
        rows.length < limit
          ? undefined
          : { offset: offset + limit, limit: PAGE_SIZE },
    },
  };
}

export function defineMutation<Result, Argument = void>(
  operate: (context: Context, argument: Argument) => Promise<Result> | Result,
) {
  return {
    queryFn: (argument: NoInfer<Argument>, thunkApi: ThunkApi) => {
      const context = thunkApi.extra as Context;
      return catchFailure(context, () => operate(context, argument));
    },
  };
}

/** A `defineMutation` for a synchronous write that can reprice years of work. The screen keeps drawing meanwhile. */
export function defineRepricingMutation<Result, Argument>(
  operate: (context: Context, argument: Argument) => Result,
) {
  return defineMutation((context, argument: Argument) =>
    context.database.writeInSteps(function* operateAndReprice(transaction) {
      const result = operate(context, argument);
      yield* transaction.updateIndexesInSteps();
      return result;
    }),
  );
}

/** A read that awaits the device, never the network. It runs again when one of `tableNames` changes. */
export function defineAsyncQuery<Result, Argument = void>(
  tableNames: string[],
  read: (context: Context, argument: Argument) => Promise<Result>,
) {
  return { ...defineMutation(read), providesTags: toTags(tableNames) };
}
