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

  const changedNames = new Set<string>();
  context.database.changes.subscribe(async tableNames => {
    tableNames.forEach(name => changedNames.add(name));
    // The commits of one operation cause one refetch.
    await Promise.resolve();
    if (changedNames.size > 0) {
      const tags = toTags([...changedNames]);
      changedNames.clear();
      store.dispatch(api.util.invalidateTags(tags));
    }
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
