import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useFormatter } from '../../context/useFormatter';
import { useListFlatItemsInfiniteQuery } from '../../store/flatItemsApi';
import { groupBy } from '../../utils/collections';
import QueryView from '../shared/QueryView';
import { useProjectScopedQuery } from '../shared/useProjectScopedQuery';
import FlatItemListRow from './FlatItemListRow';
import type { ScreenProps } from '../../models/routes/routes';

export default function FlatItemsScreen({
  navigation,
  route,
}: ScreenProps<'FlatItems'>) {
  const { projectId } = route.params;
  const { formatDate } = useFormatter();
  const query = useProjectScopedQuery(
    projectId,
    useListFlatItemsInfiniteQuery(projectId),
  );
  const addAction = {
    label: 'Add item',
    icon: 'plus',
    onPress: () => navigation.navigate('FlatItemEdit', { projectId }),
  } as const;

  return (
    <Screen
      variant="pushed"
      title="Flat-rate items"
      body="list"
      actions={query.data ? [addAction] : []}
    >
      <QueryView query={query}>
        {({ pages }) => (
          <CardList
            sections={[
              ...groupBy(pages.flat(), row =>
                formatDate(row.item.date, 'monthYear'),
              ),
            ].map(([title, items]) => ({ key: title, title, items }))}
            getKey={row => row.item.id}
            renderItem={row => <FlatItemListRow {...row} />}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            empty={
              <EmptyState
                icon="tag"
                title="No items yet"
                message="Bill a fixed price for a piece of work."
                action={addAction}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
