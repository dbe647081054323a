import { findRecord, listRecords } from '../storage/records';
import { sortByName } from '../utils/collections';
import { api } from './api';
import { defineQuery } from './defineEndpoints';

export const { useListProjectsQuery, useFindProjectQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listProjects: build.query(
        defineQuery(({ database }) =>
          sortByName(listRecords(database, 'projects')),
        ),
      ),
      findProject: build.query(
        defineQuery(({ database }, projectId: string) =>
          findRecord(database, 'projects', projectId),
        ),
      ),
    }),
  });
