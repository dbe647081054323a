import {
  deleteFlatItem,
  findFlatItem,
  saveFlatItem,
} from '../operations/flatItems/editFlatItems';
import { listFlatItemRows } from '../storage/flatItems';
import { api } from './api';
import {
  defineMutation,
  definePagedQuery,
  defineQuery,
} from './defineEndpoints';

export type { FlatItemRow } from '../storage/flatItems';

export const {
  useListFlatItemsInfiniteQuery,
  useFindFlatItemQuery,
  useSaveFlatItemMutation,
  useDeleteFlatItemMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listFlatItems: build.infiniteQuery(
      definePagedQuery(({ database }, projectId: string, page) =>
        listFlatItemRows(database, projectId, page),
      ),
    ),
    findFlatItem: build.query(defineQuery(findFlatItem)),
    saveFlatItem: build.mutation(defineMutation(saveFlatItem)),
    deleteFlatItem: build.mutation(defineMutation(deleteFlatItem)),
  }),
});
