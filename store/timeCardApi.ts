import {
  createTimeCardDocument,
  shareTimeCard,
} from '../operations/timeCard/createTimeCardDocument';
import { loadTimeCard } from '../operations/timeCard/loadTimeCard';
import { api } from './api';
import { defineMutation, defineQuery } from './defineEndpoints';

export const {
  useLoadTimeCardQuery,
  useGetTimeCardDocumentQuery,
  useShareTimeCardMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    loadTimeCard: build.query(defineQuery(loadTimeCard)),
    getTimeCardDocument: build.query(defineQuery(createTimeCardDocument)),
    shareTimeCard: build.mutation(defineMutation(shareTimeCard)),
  }),
});
