import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { showToast } from '../../components/showToast';
import { useFormatter } from '../../context/useFormatter';
import { parseTerms, toTermsValues } from '../../data/pay/forms/termsForm';
import { applyTerms, areTermsEqual } from '../../data/pay/termsHistory';
import { pickChangedFields } from '../../data/projects/pickChangedFields';
import { useSaveProjectMutation } from '../../store/projectEditApi';
import { useAction } from '../shared/useAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import AppearanceFields from './AppearanceFields';
import EffectiveDateSheet from './EffectiveDateSheet';
import IdentityFields from './IdentityFields';
import LocationFields from './LocationFields';
import RemovalSection from './RemovalSection';
import TermsFields from './TermsFields';
import TermsHistory from './TermsHistory';
import { useProjectForm } from './useProjectForm';
import type { ProjectSubmission } from '../../data/projects/projectForm';
import type { PayTerms } from '../../models/records/payTerms';
import type { ProjectEditData } from '../../store/projectEditApi';

type Props = ProjectEditData & { title: string };

export default function ProjectForm({ title, ...data }: Props) {
  const { project, clients, groups } = data;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { form, storedValues } = useProjectForm(data);
  const { leave } = useDiscardGuard(form.formState.isDirty);
  const { run, isRunning } = useAction();
  const [saveProject] = useSaveProjectMutation();
  // Changed terms wait here until the user chooses their effective date.
  const [pendingSubmission, setPendingSubmission] =
    useState<ProjectSubmission | null>(null);

  const saveWithTerms = (submission: ProjectSubmission, terms: PayTerms[]) => {
    const { newClientName, newGroupName } = submission;
    const edited = { ...submission.fields, terms };
    const fields = project ? pickChangedFields(storedValues, edited) : edited;
    const change = { id: project?.id, fields, newClientName, newGroupName };
    run(() => saveProject(change).unwrap(), {
      errorTitle: 'Couldn’t save the project',
      onSuccess: projectId =>
        leave(() =>
          navigation.dispatch(
            project
              ? StackActions.pop()
              : StackActions.replace('ProjectDetail', { projectId }),
          ),
        ),
    });
  };

  const handleValid = (submission: ProjectSubmission) => {
    const { fields, typedTerms } = submission;
    const latest = fields.terms.at(-1);
    // Read back through the form, which drops the values that it does not show.
    const shownTerms =
      latest && parseTerms(toTermsValues(latest, formatter), formatter);
    if (shownTerms && areTermsEqual(shownTerms, typedTerms)) {
      saveWithTerms(submission, fields.terms);
    } else if (project?.hasEntries) {
      setPendingSubmission(submission);
    } else {
      saveWithTerms(submission, [typedTerms]);
    }
  };

  // A text field with an error scrolls into view by taking focus; the client row cannot.
  const handleSubmit = form.handleSubmit(handleValid, ({ clientId }) => {
    if (clientId) {
      showToast('Choose a client for this project.');
    }
  });

  return (
    <FormProvider {...form}>
      <Screen
        variant="modal"
        title={title}
        footer={
          <Button
            label={project ? 'Save project' : 'Create project'}
            isLoading={isRunning}
            onPress={handleSubmit}
          />
        }
      >
        <IdentityFields clients={clients} groups={groups} isNew={!project} />
        <TermsFields />
        <TermsHistory />
        <LocationFields />
        <AppearanceFields />
        {project && (
          <RemovalSection
            projectId={project.id}
            hasRecords={project.hasRecords}
            onDeleted={() =>
              leave(() => navigation.dispatch(StackActions.popToTop()))
            }
          />
        )}
        {pendingSubmission && (
          <EffectiveDateSheet
            history={pendingSubmission.fields.terms}
            terms={pendingSubmission.typedTerms}
            onConfirm={date => {
              setPendingSubmission(null);
              const { fields, typedTerms } = pendingSubmission;
              saveWithTerms(
                pendingSubmission,
                applyTerms(fields.terms, typedTerms, date),
              );
            }}
            onClose={() => setPendingSubmission(null)}
          />
        )}
      </Screen>
    </FormProvider>
  );
}
