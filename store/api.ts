import {
  buildCreateApi,
  coreModule,
  fakeBaseQuery,
  reactHooksModule,
} from '@reduxjs/toolkit/query/react';
import { pausableHooksModule } from './pausableHooksModule';
import type { Failure } from '../data/errors/AppError';

const createApi = buildCreateApi(
  coreModule(),
  reactHooksModule(),
  pausableHooksModule,
);

/** Each area adds its endpoints with `injectEndpoints`. A tag's id is a table name. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['table'],
  // The default waits for every mutation, and some wait for the user or a server.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export function toTags(tableNames: string[]): { type: 'table'; id: string }[] {
  return tableNames.map(id => ({ type: 'table', id }));
}
