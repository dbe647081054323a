import { use, useState } from 'react';
import { ScreenVisibilityContext } from './ScreenVisibilityContext';
import type { Page } from '../models/page';
import { sumBy } from '../utils/arithmetic';

type QueryOptions = { skip?: boolean; initialPageParam?: Page };
type QueryResult = { isFetching: boolean; data?: { pageParams?: Page[] } };

export type UseQuery = (
  argument: unknown,
  options?: QueryOptions,
) => QueryResult;

/** Makes a paged query load all the rows of `result` again, which keeps the scroll position. */
function getPagingOptions(result: QueryResult | null): QueryOptions {
  const pages = result?.data?.pageParams;
  return pages
    ? { initialPageParam: { offset: 0, limit: sumBy(pages, it => it.limit) } }
    : {};
}

/**
 * Unsubscribes while the screen is hidden, so that a commit evicts the cached
 * result and does not run the query. The screen keeps its last result until it
 * is visible and has a current one; no other screen can read the outdated one.
 */
export function usePausableQuery(
  useQuery: UseQuery,
  argument: unknown,
  options?: QueryOptions,
): QueryResult {
  const isVisible = use(ScreenVisibilityContext);
  const [pausedResult, setPausedResult] = useState<QueryResult | null>(null);
  const result = useQuery(argument, {
    ...options,
    ...getPagingOptions(pausedResult),
    skip: options?.skip || (pausedResult !== null && !isVisible),
  });

  if (!result.isFetching && !isVisible && !pausedResult) {
    setPausedResult(result);
  }
  if (!result.isFetching && isVisible && pausedResult) {
    setPausedResult(null);
  }
  return pausedResult ?? result;
}
