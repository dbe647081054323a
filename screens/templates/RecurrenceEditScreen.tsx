import { skipToken } from '@reduxjs/toolkit/query';
import { useFindRecurrenceQuery } from '../../store/templatesApi';
import QueryView from '../shared/QueryView';
import { useLastFound } from '../time/useLastFound';
import RecurrenceForm from './RecurrenceForm';
import type { ScreenProps } from '../../models/routes/routes';

export default function RecurrenceEditScreen({ route }: ScreenProps<'RecurrenceEdit'>) {
  const { projectId, recurrenceId } = route.params;
  const query = useLastFound(useFindRecurrenceQuery(recurrenceId ?? skipToken));

  if (!recurrenceId) {
    return <RecurrenceForm projectId={projectId} recurrence={null} />;
  }
  return (
    <QueryView query={query} screen={{ variant: 'modal', title: 'Recurring entry' }}>
      {recurrence => <RecurrenceForm projectId={projectId} recurrence={recurrence} />}
    </QueryView>
  );
}
