import { deleteGroup } from '../operations/groups/deleteGroup';
import { moveGroup } from '../operations/groups/moveGroup';
import { saveGroup } from '../operations/groups/saveGroup';
import { listGroups } from '../storage/groups';
import { api } from './api';
import { defineMutation, defineQuery } from './defineEndpoints';

export const {
  useListGroupsQuery,
  useSaveGroupMutation,
  useMoveGroupMutation,
  useDeleteGroupMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listGroups: build.query(
      defineQuery(({ database }) => listGroups(database)),
    ),
    saveGroup: build.mutation(defineMutation(saveGroup)),
    moveGroup: build.mutation(defineMutation(moveGroup)),
    deleteGroup: build.mutation(defineMutation(deleteGroup)),
  }),
});
