import { loadSnapshot } from '../operations/system/loadSnapshot';
import {
  findAvailableUndo,
  undoTimerChange,
} from '../operations/system/undoTimerChange';
import { getGeofenceSelection } from '../operations/system/updateGeofences';
import { listRecentProjects } from '../storage/system/listRecentProjects';
import { api } from './api';
import { defineMutation, defineQuery } from './defineEndpoints';

export const {
  useListRecentProjectsQuery,
  useGetHoursQuery,
  useGetGeofenceSelectionQuery,
  useFindTimerUndoQuery,
  useUndoTimerChangeMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listRecentProjects: build.query(
      defineQuery(({ database }) => listRecentProjects(database)),
    ),
    getHours: build.query(
      defineQuery(context => loadSnapshot(context).frames[0].hours),
    ),
    getGeofenceSelection: build.query(defineQuery(getGeofenceSelection)),
    findTimerUndo: build.query(defineQuery(findAvailableUndo)),
    undoTimerChange: build.mutation(defineMutation(undoTimerChange)),
  }),
});
