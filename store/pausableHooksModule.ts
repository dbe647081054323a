import type { Module } from '@reduxjs/toolkit/query';
import { usePausableQuery } from './usePausableQuery';
import type { UseQuery } from './usePausableQuery';

const MODULE_NAME = Symbol('pausableHooks');

declare module '@reduxjs/toolkit/query' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions, @typescript-eslint/no-unused-vars -- Only an interface with the same type parameters merges.
  interface ApiModules<BaseQuery, Definitions, ReducerPath, TagTypes> {
    [MODULE_NAME]: object;
  }
}

/** Wraps each generated query hook in `usePausableQuery`. It must follow `reactHooksModule`. */
export const pausableHooksModule: Module<typeof MODULE_NAME> = {
  name: MODULE_NAME,
  init: api => ({
    injectEndpoint: endpointName => {
      const hooks = api as unknown as Record<string, UseQuery>;
      const prefix = `use${endpointName.charAt(0).toUpperCase()}${endpointName.slice(1)}`;
      for (const hookName of [`${prefix}Query`, `${prefix}InfiniteQuery`]) {
        const useQuery = hooks[hookName];
        if (useQuery) {
          hooks[hookName] = function useScreenQuery(argument, options) {
            return usePausableQuery(useQuery, argument, options);
          };
        }
      }
    },
  }),
};
