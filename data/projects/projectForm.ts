import { z } from 'zod';
import { createNameField } from '../forms/fieldSchemas';
import { createFieldReader } from '../pay/forms/createFieldReader';
import { readTerms } from '../pay/forms/termsForm';
import type { PayTerms } from '../../models/records/payTerms';
import type { Project } from '../../models/records/project';
import type { NumberFormatter } from '../format/createNumberFormatter';
import type { TermsValues } from '../pay/forms/termsForm';

/** The `clientId` or `groupId` of a record that is created with the project. */
export const NEW_RECORD_ID = 'new';

type ProjectFields = Omit<Project, 'id'>;

type NewParents = { newClientName: string; newGroupName: string };

/** `terms` is the stored history, less the changes that the user removed. */
export type ProjectValues = ProjectFields & NewParents & TermsValues;

export type ProjectSubmission = NewParents & {
  fields: ProjectFields;
  /** What the pay fields hold, not yet part of `fields.terms`. */
  typedTerms: PayTerms;
};

export function createNewProjectFields(
  hasClients: boolean,
  color: Project['color'],
): ProjectFields {
  return {
    name: '',
    clientId: hasClients ? '' : NEW_RECORD_ID,
    groupId: null,
    color,
    icon: 'briefcase',
    terms: [],
    perDiem: null,
    location: null,
    geofence: null,
    isArchived: false,
  };
}

export function createProjectSchema(
  formatter: NumberFormatter,
): z.ZodType<ProjectSubmission, ProjectValues> {
  return z.custom<ProjectValues>().transform((values, context) => {
    const read = createFieldReader(context);
    const readName = (name: 'name' | keyof NewParents, message: string) =>
      read(name, values[name], createNameField(message)) ?? '';
    read('clientId', values.clientId, z.string().min(1, 'Choose a client.'));
    return {
      fields: {
        name: readName('name', 'Enter a project name.'),
        clientId: values.clientId,
        groupId: values.groupId,
        color: values.color,
        icon: values.icon,
        terms: values.terms,
        perDiem: values.perDiem,
        location: values.location,
        geofence: values.location && values.geofence,
        isArchived: values.isArchived,
      },
      newClientName:
        values.clientId === NEW_RECORD_ID
          ? readName('newClientName', 'Enter who pays for this work.')
          : '',
      newGroupName:
        values.groupId === NEW_RECORD_ID
          ? readName('newGroupName', 'Enter a group name.')
          : '',
      typedTerms: readTerms(values, { read, formatter }),
    };
  });
}
