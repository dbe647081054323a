import { skipToken } from '@reduxjs/toolkit/query/react';
import {
  useFindRecurrenceQuery,
  useListTemplatesQuery,
} from '../../store/templatesApi';
import QueryView from '../shared/QueryView';
import { useLastFound } from '../shared/useLastFound';
import RecurrenceForm from './RecurrenceForm';
import type { ScreenProps } from '../../models/routes/routes';

const SCREEN = { variant: 'modal', title: 'Recurring entry' } as const;

export default function RecurrenceEditScreen({
  route,
}: ScreenProps<'RecurrenceEdit'>) {
  const { projectId, recurrenceId } = route.params;
  const recurrenceQuery = useLastFound(
    useFindRecurrenceQuery(recurrenceId ?? skipToken),
  );
  const templatesQuery = useListTemplatesQuery(projectId);

  return recurrenceId ? (
    <QueryView query={recurrenceQuery} screen={SCREEN}>
      {recurrence => (
        <RecurrenceForm projectId={projectId} recurrence={recurrence} />
      )}
    </QueryView>
  ) : (
    <QueryView query={templatesQuery} screen={SCREEN}>
      {([template]) => (
        <RecurrenceForm
          projectId={projectId}
          recurrence={null}
          defaultTemplateId={template?.id}
        />
      )}
    </QueryView>
  );
}
