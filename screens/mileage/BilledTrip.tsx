import type { ReactElement } from 'react';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useFormatter } from '../../context/useFormatter';
import ProjectNameRow from '../expenses/ProjectNameRow';
import BilledBanner from '../shared/BilledBanner';
import MileageSummary from './MileageSummary';
import RouteDrawing from './RouteDrawing';
import type { Trip } from '../../models/records/trip';

type Props = { trip: Trip; invoice: { id: string; number: number } };

export default function BilledTrip({ trip, invoice }: Props): ReactElement {
  const { formatDate } = useFormatter();

  return (
    <Screen variant="modal" title="Trip" cancelLabel="Close">
      <BilledBanner invoice={invoice} />
      <MileageSummary mileage={trip.mileage} />
      {trip.route && trip.route.length > 1 && (
        <RouteDrawing route={trip.route} />
      )}
      <Card>
        {!!trip.purpose && <Row title="Purpose" detail={trip.purpose} />}
        <Row title="Date" detail={formatDate(trip.date, 'full')} />
        <ProjectNameRow projectId={trip.projectId} />
      </Card>
    </Screen>
  );
}
