import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useListRecurrencesQuery } from '../../store/templatesApi';
import { useRequireUnlock } from '../purchase/useRequireUnlock';
import QueryView from '../shared/QueryView';
import { useProjectScopedQuery } from '../shared/useProjectScopedQuery';
import RecurrenceListRow from './RecurrenceListRow';
import type { ScreenProps } from '../../models/routes/routes';

export default function RecurrencesScreen({
  navigation,
  route,
}: ScreenProps<'Recurrences'>) {
  const { projectId } = route.params;
  const requireUnlock = useRequireUnlock();
  const query = useProjectScopedQuery(
    projectId,
    useListRecurrencesQuery(projectId),
  );
  const createAction = {
    label: 'New recurring entry',
    icon: 'plus',
    onPress: () =>
      requireUnlock(() => navigation.navigate('RecurrenceEdit', { projectId })),
  } as const;

  return (
    <Screen
      variant="pushed"
      title="Recurring"
      actions={query.data?.length ? [createAction] : []}
    >
      <QueryView query={query}>
        {rows =>
          rows.length === 0 ? (
            <EmptyState
              icon="repeat"
              title="Nothing repeats yet"
              message="Work the same hours every week? They can be added for you."
              action={createAction}
            />
          ) : (
            <Section footnote="Each entry is added on its day, never ahead. You can change or delete it like any other.">
              <Card>
                {rows.map(row => (
                  <RecurrenceListRow key={row.recurrence.id} {...row} />
                ))}
              </Card>
            </Section>
          )
        }
      </QueryView>
    </Screen>
  );
}
