import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { describeLinks, formatRowDate } from '../../data/expenses/costListText';
import { formatMiles } from '../../data/mileage/formatMiles';
import {
  useDeleteTripMutation,
  useListTripsInfiniteQuery,
  useSumTripsByMonthQuery,
} from '../../store/mileageApi';
import DeletableRow from '../expenses/DeletableRow';
import MonthList from '../expenses/MonthList';
import { useRecordDeletion } from '../shared/useRecordDeletion';
import type { TripListItem } from '../../models/costList';
import type { ListProps } from '../expenses/MonthList';

export default function TripList({
  searchText,
  header,
}: ListProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const query = useListTripsInfiniteQuery(searchText);
  const oldestDate = query.data?.pages.flat().at(-1)?.date;
  const { data: totals } = useSumTripsByMonthQuery(
    oldestDate ? { searchText, oldestDate } : skipToken,
  );
  const [deleteTrip] = useDeleteTripMutation();
  const runDeletion = useRecordDeletion();

  const renderItem = (trip: TripListItem) => (
    <DeletableRow
      isBilled={trip.invoiceNumber !== null}
      onDelete={() =>
        runDeletion({
          name: 'trip',
          recordKey: { collection: 'trips', id: trip.id },
          deleteRecord: deleteTrip,
        })
      }
    >
      <Row
        glyph={{ icon: trip.isRecorded ? 'navigation' : 'map', color: 'blue' }}
        title={trip.purpose || 'Trip'}
        subtitle={`${formatMiles(formatter, trip.milesTenths)} · ${describeLinks(trip)}`}
        value={formatter.formatAmount(trip.amount)}
        valueCaption={formatRowDate(formatter, trip.date, today)}
        onPress={() => navigation.navigate('TripEdit', { tripId: trip.id })}
      />
    </DeletableRow>
  );

  return (
    <MonthList
      query={query}
      searchText={searchText}
      header={header}
      getKey={trip => trip.id}
      getDate={trip => trip.date}
      getTotalText={month => {
        const total = totals?.find(item => item.month === month);
        return (
          total &&
          `${formatMiles(formatter, total.milesTenths)} · ${formatter.formatAmount(total.amount)}`
        );
      }}
      renderItem={renderItem}
      empty={
        <EmptyState
          icon="navigation"
          title="No trips yet"
          message="Record a drive with GPS or type the miles in, to bill or deduct them."
        />
      }
    />
  );
}
