import { configureStore } from '@reduxjs/toolkit';
import { api, toTags } from './api';
import type { Context } from '../operations/context';

export function createStore(context: Context) {
  const store = configureStore({
    reducer: { [api.reducerPath]: api.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk the whole cache on each action, and long
        // mutations take a progress callback.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });

  context.database.changes.subscribe(async tableNames => {
    // A running query may have read before the commit, and ignores invalidation.
    await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
    store.dispatch(api.util.invalidateTags(toTags(tableNames)));
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
