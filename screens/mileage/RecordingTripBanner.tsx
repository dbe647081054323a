import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import { useGetRecordingQuery } from '../../store/mileageApi';
import LiveTripCard from './LiveTripCard';
import { useEndTrip } from './useEndTrip';

/** Renders nothing unless this device is recording a trip. */
export default function RecordingTripBanner(): ReactElement | null {
  const navigation = useNavigation();
  const trip = useGetRecordingQuery().data?.trip;
  const endTrip = useEndTrip(tripId => {
    if (tripId) {
      navigation.navigate('TripEdit', { tripId });
    }
  });

  return trip ? (
    <LiveTripCard trip={trip}>
      <Button label="End trip" isCompact onPress={() => endTrip(trip)} />
    </LiveTripCard>
  ) : null;
}
