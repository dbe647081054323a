import type { ReactElement } from 'react';
import FilterPills from '../../components/FilterPills';
import Section from '../../components/Section';
import { useListRecentTripsQuery } from '../../store/mileageApi';
import type { RecentTrip } from '../../models/costList';

type Props = { purpose: string; onSelect: (trip: RecentTrip) => void };

/** Renders nothing until a trip has a purpose. */
export default function RecentTrips({
  purpose,
  onSelect,
}: Props): ReactElement | null {
  const { data: trips = [] } = useListRecentTripsQuery();

  const handleChange = (selectedPurpose: string) => {
    const trip = trips.find(other => other.purpose === selectedPurpose);
    if (trip) {
      onSelect(trip);
    }
  };

  return trips.length > 0 ? (
    <Section title="Same as before">
      <FilterPills
        accessibilityLabel="Recent trips"
        options={trips.map(trip => ({
          value: trip.purpose,
          label: trip.purpose,
        }))}
        value={purpose}
        onChange={handleChange}
      />
    </Section>
  ) : null;
}
