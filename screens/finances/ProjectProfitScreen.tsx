import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useFormatter } from '../../context/useFormatter';
import { formatDuration } from '../../data/format/text';
import {
  useGetProfitsQuery,
  useListProfitRecordsInfiniteQuery,
} from '../../store/financesApi';
import { groupBy } from '../../utils/collections';
import QueryView from '../shared/QueryView';
import ProfitCard from './ProfitCard';
import type { ProfitRecord } from '../../models/finances';
import type { ScreenProps } from '../../models/routes/routes';

const RECORD_TYPES = {
  entry: { label: 'Time', icon: 'clock', color: 'blue' },
  flatItem: { label: 'Flat-rate item', icon: 'tag', color: 'green' },
  expense: { label: 'Expense', icon: 'credit-card', color: 'orange' },
  trip: { label: 'Trip', icon: 'navigation', color: 'purple' },
} as const;

export default function ProjectProfitScreen({
  navigation,
  route,
}: ScreenProps<'ProjectProfit'>) {
  const { projectId, ...range } = route.params;
  const { formatAmount, formatDate } = useFormatter();
  const summary = useGetProfitsQuery(range).data?.projects.find(
    ({ id }) => id === projectId,
  );
  const query = useListProfitRecordsInfiniteQuery(route.params);

  const handleOpen = ({ type, id }: ProfitRecord) => {
    switch (type) {
      case 'entry':
        return navigation.navigate('EntryEdit', { projectId, entryId: id });
      case 'flatItem':
        return navigation.navigate('FlatItemEdit', {
          projectId,
          flatItemId: id,
        });
      case 'expense':
        return navigation.navigate('ExpenseEdit', { expenseId: id });
      case 'trip':
        return navigation.navigate('TripEdit', { tripId: id });
    }
  };

  const renderRecord = (record: ProfitRecord) => {
    const { label, ...glyph } = RECORD_TYPES[record.type];
    return (
      <Row
        glyph={glyph}
        title={
          record.type === 'entry'
            ? `${formatDuration(record.minutes)} worked`
            : record.description || label
        }
        subtitle={formatDate(record.date, 'weekdayMonthDay')}
        value={formatAmount(record.amount)}
        onPress={() => handleOpen(record)}
      />
    );
  };

  return (
    <Screen variant="pushed" title={summary?.name ?? 'Profit'} body="list">
      <QueryView query={query}>
        {({ pages }) => (
          <CardList
            header={summary && <ProfitCard summary={summary} range={range} />}
            sections={[
              ...groupBy(pages.flat(), record =>
                formatDate(record.date, 'monthYear'),
              ),
            ].map(([title, items]) => ({ key: title, title, items }))}
            getKey={record => record.id}
            renderItem={renderRecord}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            empty={
              <EmptyState
                icon="bar-chart-2"
                title="No records in this period"
                message="Go back and choose another period."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
