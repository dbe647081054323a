import { deleteClient } from '../operations/clients/deleteClient';
import { saveClient } from '../operations/clients/saveClient';
import { hasClientRecords, listClients } from '../storage/clients';
import { findRecord } from '../storage/records';
import { api } from './api';
import { defineMutation, defineQuery } from './defineEndpoints';

export const {
  useListClientsQuery,
  useFindClientQuery,
  useHasClientRecordsQuery,
  useSaveClientMutation,
  useDeleteClientMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listClients: build.query(
      defineQuery(({ database }) => listClients(database)),
    ),
    findClient: build.query(
      defineQuery(({ database }, clientId: string) =>
        findRecord(database, 'clients', clientId),
      ),
    ),
    hasClientRecords: build.query(
      defineQuery(({ database }, clientId: string) =>
        hasClientRecords(database, clientId),
      ),
    ),
    saveClient: build.mutation(defineMutation(saveClient)),
    deleteClient: build.mutation(defineMutation(deleteClient)),
  }),
});
