import type { ReactElement } from 'react';
import { useToday } from '../../context/useToday';
import { useFindWorkedProjectQuery } from '../../store/expensesApi';
import { useGetRecordingQuery } from '../../store/mileageApi';
import QueryView from '../shared/QueryView';
import LiveTripView from './LiveTripView';
import TripStartForm from './TripStartForm';
import type { ScreenProps } from '../../models/routes/routes';

const SCREEN = { variant: 'pushed', title: 'Trip' } as const;

export default function TripRecordingScreen({
  navigation,
  route,
}: ScreenProps<'TripRecording'>): ReactElement {
  const recordingQuery = useGetRecordingQuery();
  const workedProjectQuery = useFindWorkedProjectQuery(useToday());

  const handleEnded = (tripId: string | null) =>
    tripId ? navigation.replace('TripEdit', { tripId }) : navigation.goBack();

  return (
    <QueryView query={recordingQuery} screen={SCREEN}>
      {({ trip }) =>
        trip ? (
          <LiveTripView trip={trip} onEnded={handleEnded} />
        ) : (
          <QueryView query={workedProjectQuery} screen={SCREEN}>
            {worked => (
              <TripStartForm
                defaultProjectId={route.params?.projectId ?? worked.projectId}
                onTypeMiles={projectId =>
                  navigation.replace('TripEdit', {
                    projectId: projectId ?? undefined,
                  })
                }
              />
            )}
          </QueryView>
        )
      }
    </QueryView>
  );
}
