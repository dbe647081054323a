import {
  deleteRecurrence,
  saveRecurrence,
} from '../operations/time/recurrences';
import { deleteTemplate, saveTemplate } from '../operations/time/templates';
import { findRecord } from '../storage/records';
import { listRecurrences } from '../storage/time/recurrences';
import { listTemplates } from '../storage/time/templates';
import { api } from './api';
import { defineMutation, defineQuery } from './defineEndpoints';

export const {
  useListTemplatesQuery,
  useSaveTemplateMutation,
  useDeleteTemplateMutation,
  useListRecurrencesQuery,
  useFindRecurrenceQuery,
  useFindTemplateQuery,
  useSaveRecurrenceMutation,
  useDeleteRecurrenceMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listTemplates: build.query(
      defineQuery(({ database }, projectId: string) =>
        listTemplates(database, projectId),
      ),
    ),
    findTemplate: build.query(
      defineQuery(({ database }, templateId: string) =>
        findRecord(database, 'templates', templateId),
      ),
    ),
    saveTemplate: build.mutation(defineMutation(saveTemplate)),
    deleteTemplate: build.mutation(defineMutation(deleteTemplate)),
    listRecurrences: build.query(
      defineQuery(({ database }, projectId: string) =>
        listRecurrences(database, projectId),
      ),
    ),
    findRecurrence: build.query(
      defineQuery(({ database }, recurrenceId: string) =>
        findRecord(database, 'recurrences', recurrenceId),
      ),
    ),
    saveRecurrence: build.mutation(defineMutation(saveRecurrence)),
    deleteRecurrence: build.mutation(defineMutation(deleteRecurrence)),
  }),
});
