import { AppError } from '../../data/errors/AppError';
import { NEW_RECORD_ID } from '../../data/projects/projectForm';
import { getProjectUsage } from '../../storage/pay/getProjectUsage';
import { getRecord, listRecords } from '../../storage/records';
import { updateSettings } from '../../storage/settings';
import { saveClient } from '../clients/saveClient';
import { saveGroup } from '../groups/saveGroup';
import type { Project } from '../../models/records/project';
import type { Context } from '../context';

type ProjectChange = {
  /** Absent for a new project, whose `fields` must be complete. */
  id?: string;
  fields: Partial<Omit<Project, 'id'>>;
  /** Used where `fields` has `NEW_RECORD_ID` as its client or group. */
  newClientName?: string;
  newGroupName?: string;
};

function findIdByName(
  { database }: Context,
  collection: 'clients' | 'groups',
  name: string,
): string | undefined {
  return listRecords(database, collection).find(
    record => record.name.toLowerCase() === name.toLowerCase(),
  )?.id;
}

/** Saves a project together with its new client or group. Returns the project's id. */
export function saveProject(
  context: Context,
  { id, fields, newClientName = '', newGroupName = '' }: ProjectChange,
): string {
  return context.database.write(transaction => {
    const projectId = id
      ? getRecord(transaction, 'projects', id).id
      : context.services.createId();
    if (
      fields.isArchived &&
      getProjectUsage(transaction, projectId).isTimerRunning
    ) {
      throw new AppError(
        'projectTimerRunning',
        `project ${projectId} cannot be archived while its timer runs`,
      );
    }
    const savedFields = { ...fields };
    if (fields.clientId === NEW_RECORD_ID) {
      const clientId = findIdByName(context, 'clients', newClientName);
      savedFields.clientId = saveClient(
        context,
        clientId
          ? { id: clientId, isArchived: false }
          : { name: newClientName },
      );
    }
    if (fields.groupId === NEW_RECORD_ID) {
      // A first group would not be visible in a list by client.
      if (listRecords(transaction, 'groups').length === 0) {
        updateSettings(transaction, { projectGrouping: 'group' });
      }
      savedFields.groupId =
        findIdByName(context, 'groups', newGroupName) ??
        saveGroup(context, { name: newGroupName });
    }
    transaction.update('projects', projectId, savedFields);
    return projectId;
  });
}
