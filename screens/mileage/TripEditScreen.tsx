import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useToday } from '../../context/useToday';
import { createManualTrip } from '../../data/mileage/tripForm';
import { useFindWorkedProjectQuery } from '../../store/expensesApi';
import {
  useFindTripQuery,
  useListMileageRatesQuery,
} from '../../store/mileageApi';
import QueryView from '../shared/QueryView';
import { useLastFound } from '../shared/useLastFound';
import BilledTrip from './BilledTrip';
import TripForm from './TripForm';
import type { MileageRate } from '../../models/records/mileageRate';
import type { ScreenProps } from '../../models/routes/routes';

export default function TripEditScreen({
  route,
}: ScreenProps<'TripEdit'>): ReactElement {
  const { tripId, projectId } = route.params;
  const today = useToday();
  const ratesQuery = useListMileageRatesQuery();
  const tripQuery = useLastFound(useFindTripQuery(tripId ?? skipToken));
  const workedProjectQuery = useFindWorkedProjectQuery(today);
  const title = tripId ? 'Trip' : 'New trip';
  const screen = { variant: 'modal', title } as const;

  const renderSavedTrip = (rates: MileageRate[]) => (
    <QueryView query={tripQuery} screen={screen}>
      {({ record: trip, invoice }) =>
        invoice ? (
          <BilledTrip trip={trip} invoice={invoice} />
        ) : (
          <TripForm key={trip.id} trip={trip} rates={rates} />
        )
      }
    </QueryView>
  );

  const renderNewTrip = (rates: MileageRate[]) => (
    <QueryView query={workedProjectQuery} screen={screen}>
      {worked => (
        <TripForm
          trip={createManualTrip(rates, today, projectId ?? worked.projectId)}
          rates={rates}
        />
      )}
    </QueryView>
  );

  return (
    <QueryView query={ratesQuery} screen={screen}>
      {tripId ? renderSavedTrip : renderNewTrip}
    </QueryView>
  );
}
