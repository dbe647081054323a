import type { ReactElement } from 'react';
import ActionRow from '../../components/ActionRow';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import SelectRow from '../../components/SelectRow';
import { useServices } from '../../context/useServices';
import { useGetPermissionStatusQuery } from '../../store/coreApi';
import {
  useDiscardTripMutation,
  useGetRecordedRouteQuery,
  useSetRecordingProjectMutation,
} from '../../store/mileageApi';
import { useProjectOptions } from '../expenses/useProjectOptions';
import { useAction } from '../shared/useAction';
import GapBanner from './GapBanner';
import LiveTripCard from './LiveTripCard';
import LocationNotice from './LocationNotice';
import RouteDrawing from './RouteDrawing';
import { useEndTrip } from './useEndTrip';
import { useHasSignal } from './useHasSignal';
import type { LiveTrip } from '../../models/recordingTrip';

type Props = { trip: LiveTrip; onEnded: (tripId: string | null) => void };

export default function LiveTripView({ trip, onEnded }: Props): ReactElement {
  const { dialogs } = useServices();
  const { data: status = 'granted' } = useGetPermissionStatusQuery('location');
  const { data: route = [] } = useGetRecordedRouteQuery(
    trip.mileage.milesTenths,
  );
  const hasSignal = useHasSignal(trip);
  const projectOptions = useProjectOptions(trip.projectId);
  const [setProject] = useSetRecordingProjectMutation();
  const [discardTrip] = useDiscardTripMutation();
  const endTrip = useEndTrip(onEnded);
  const { run } = useAction();

  const handleDiscard = async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard this trip?',
      message: 'Its distance and route won’t be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep recording',
      isDestructive: true,
    });
    if (isConfirmed) {
      await run(() => discardTrip().unwrap(), {
        onSuccess: () => onEnded(null),
      });
    }
  };

  return (
    <Screen
      variant="pushed"
      title="Trip"
      footer={
        <Button label="End trip" icon="stop" onPress={() => endTrip(trip)} />
      }
    >
      <LiveTripCard trip={trip} isLarge />
      {status !== 'granted' && <LocationNotice status={status} />}
      {status === 'granted' && !hasSignal && (
        <Banner
          tone="info"
          icon="crosshair"
          title="Waiting for an accurate position"
          message={
            trip.mileage.milesTenths > 0
              ? 'Miles driven without GPS are added once it’s back. This takes longer indoors.'
              : 'This takes longer indoors. Precise location must be on for Straight Time.'
          }
        />
      )}
      {route.length > 1 && <RouteDrawing route={route} />}
      <GapBanner gapMilesTenths={trip.gapMilesTenths} />
      <Card>
        <SelectRow
          label="Project"
          options={projectOptions}
          value={trip.projectId}
          onChange={projectId => run(() => setProject(projectId).unwrap())}
        />
        <ActionRow
          label="Discard trip"
          icon="trash-2"
          isDestructive
          onPress={handleDiscard}
        />
      </Card>
    </Screen>
  );
}
