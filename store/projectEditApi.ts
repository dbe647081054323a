import { deleteProject } from '../operations/projects/deleteProject';
import { loadProjectEdit } from '../operations/projects/loadProjectEdit';
import { saveProject } from '../operations/projects/saveProject';
import { api } from './api';
import {
  defineMutation,
  defineQuery,
  defineRepricingMutation,
} from './defineEndpoints';

export type { ProjectEditData } from '../operations/projects/loadProjectEdit';

export const {
  useLoadProjectEditQuery,
  useSaveProjectMutation,
  useDeleteProjectMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    loadProjectEdit: build.query({
      ...defineQuery(loadProjectEdit),
      // A form copies its first data, which must not come from an earlier visit.
      keepUnusedDataFor: 0,
    }),
    saveProject: build.mutation(defineRepricingMutation(saveProject)),
    deleteProject: build.mutation(defineMutation(deleteProject)),
  }),
});
