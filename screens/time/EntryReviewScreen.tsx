import Banner from '../../components/Banner';
import CardList from '../../components/CardList';
import CompletionState from '../../components/CompletionState';
import Screen from '../../components/Screen';
import { useFormatter } from '../../context/useFormatter';
import { useListReviewEntriesInfiniteQuery } from '../../store/entriesApi';
import { useListProjectsQuery } from '../../store/projectsApi';
import { groupBy } from '../../utils/collections';
import QueryView from '../shared/QueryView';
import EntryListRow from './EntryListRow';
import { useEntryDeletion } from './useEntryDeletion';
import type { ScreenProps } from '../../models/routes/routes';

export default function EntryReviewScreen({
  navigation,
}: ScreenProps<'EntryReview'>) {
  const { formatDate } = useFormatter();
  const deleteEntry = useEntryDeletion();
  const query = useListReviewEntriesInfiniteQuery();
  const { data: projects } = useListProjectsQuery();
  const rows = query.data?.pages.flat() ?? [];
  const findProject = (projectId = '') =>
    projects?.find(({ id }) => id === projectId);
  const groups = groupBy(
    rows,
    ({ entry }) => `${entry.projectId}:${entry.shift.workDate.slice(0, 7)}`,
  );
  const sections = [...groups].map(([key, items]) => ({
    key,
    items,
    title:
      findProject(items[0]?.entry.projectId)?.name ?? 'Project not synced yet',
    trailing:
      items[0] && formatDate(items[0].entry.shift.workDate, 'monthYear'),
  }));

  return (
    <Screen
      variant="pushed"
      title="Waiting for review"
      body={rows.length > 0 ? 'list' : 'scroll'}
    >
      <QueryView query={query}>
        {() =>
          rows.length === 0 ? (
            <CompletionState
              title="All reviewed"
              message="No entry is waiting for you."
              action={{ label: 'Done', onPress: () => navigation.goBack() }}
            />
          ) : (
            <CardList
              sections={sections}
              getKey={({ entry }) => entry.id}
              renderItem={row => (
                <EntryListRow
                  row={row}
                  project={findProject(row.entry.projectId)}
                  onDelete={deleteEntry}
                />
              )}
              header={
                <Banner
                  tone="info"
                  title="These times may be wrong"
                  message="Open each entry and confirm it. Until then it’s left out of pay and invoices."
                />
              }
              onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
