import { api } from './api';
import type { AppStore } from './createStore';

/**
 * Renders the results of the running queries as soon as they arrive. The store
 * would otherwise notify on the next frame, after a paused result was drawn.
 */
export async function renderQueryResults(
  dispatch: AppStore['dispatch'],
): Promise<void> {
  await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  // Only RTK Query's own actions are batched, so any other notifies at once.
  dispatch({ type: 'queries/settled' });
}
