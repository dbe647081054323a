import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useFormatter } from '../../context/useFormatter';
import { useSettings } from '../../context/useSettings';
import {
  createNewTermsValues,
  toTermsValues,
} from '../../data/pay/forms/termsForm';
import {
  createNewProjectFields,
  createProjectSchema,
} from '../../data/projects/projectForm';
import { useStoredValues } from '../shared/useStoredValues';
import type {
  ProjectSubmission,
  ProjectValues,
} from '../../data/projects/projectForm';
import type { ProjectEditData } from '../../store/projectEditApi';

type ProjectFormState = {
  form: UseFormReturn<ProjectValues, unknown, ProjectSubmission>;
  /** The project as it is stored now, or the defaults of a new one. */
  storedValues: ProjectValues;
};

/** The pay fields start with the project's latest terms. */
export function useProjectForm({
  project,
  clients,
  leastUsedColor,
}: ProjectEditData): ProjectFormState {
  const formatter = useFormatter();
  const { defaultPayRules } = useSettings();
  const storedValues = useMemo((): ProjectValues => {
    const fields =
      project ?? createNewProjectFields(clients.length > 0, leastUsedColor);
    const latestTerms = fields.terms.at(-1);
    return {
      ...fields,
      newClientName: '',
      newGroupName: '',
      ...(latestTerms
        ? toTermsValues(latestTerms, formatter)
        : createNewTermsValues(defaultPayRules, formatter)),
    };
  }, [project, clients, leastUsedColor, defaultPayRules, formatter]);
  const resolver = useMemo(
    () => zodResolver(createProjectSchema(formatter)),
    [formatter],
  );
  const form = useForm({ defaultValues: storedValues, resolver });
  useStoredValues(form, project && storedValues);
  return { form, storedValues };
}
