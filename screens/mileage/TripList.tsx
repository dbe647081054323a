import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import EmptyState from '../../components/EmptyState';
import { useFormatter } from '../../context/useFormatter';
import { formatMiles } from '../../data/mileage/formatMiles';
import {
  useDeleteTripMutation,
  useListTripsInfiniteQuery,
  useSumTripsByMonthQuery,
} from '../../store/mileageApi';
import CostList from '../expenses/CostList';
import { getMonthTotalScope } from '../expenses/getMonthTotalScope';
import type { ListProps } from '../expenses/CostList';

export default function TripList({
  searchText,
  header,
}: ListProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const query = useListTripsInfiniteQuery(searchText);
  const { data: totals } = useSumTripsByMonthQuery(
    getMonthTotalScope(searchText, query.data?.pages),
  );
  const [deleteRecord] = useDeleteTripMutation();

  return (
    <CostList
      query={query}
      searchText={searchText}
      header={header}
      totals={totals}
      formatTotal={({ milesTenths, amount }) =>
        `${formatMiles(formatter, milesTenths)} · ${formatter.formatAmount(amount)}`
      }
      describeItem={({ isRecorded, purpose, milesTenths }) => ({
        glyph: { icon: isRecorded ? 'navigation' : 'map', color: 'blue' },
        title: purpose || 'Trip',
        detail: formatMiles(formatter, milesTenths),
      })}
      getDeletion={id => ({
        name: 'trip',
        recordKey: { collection: 'trips', id },
        deleteRecord,
      })}
      onOpen={tripId => navigation.navigate('TripEdit', { tripId })}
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
