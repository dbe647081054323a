import { useServices } from '../../context/useServices';
import {
  useDiscardTripMutation,
  useEndTripMutation,
} from '../../store/mileageApi';
import { useAction } from '../shared/useAction';
import type { LiveTrip } from '../../models/recordingTrip';

/** Returns a function that ends `trip`. `onEnded` gets the saved trip's id, or `null` if it was discarded. */
export function useEndTrip(
  onEnded: (tripId: string | null) => void,
): (trip: LiveTrip) => Promise<void> {
  const { dialogs, haptics } = useServices();
  const [endTrip] = useEndTripMutation();
  const [discardTrip] = useDiscardTripMutation();
  const { run } = useAction();

  const askAboutEmptyTrip = () =>
    dialogs.choose({
      title: 'No distance was recorded',
      actions: [
        { value: 'save', label: 'Type the miles in' },
        { value: 'discard', label: 'Discard trip', isDestructive: true },
      ],
      cancelLabel: 'Keep recording',
    });

  return async ({ mileage }) => {
    const choice = mileage.milesTenths > 0 ? 'save' : await askAboutEmptyTrip();
    if (choice === 'discard') {
      await run(() => discardTrip().unwrap(), {
        onSuccess: () => onEnded(null),
      });
    } else if (choice === 'save') {
      await run(() => endTrip().unwrap(), {
        successMessage: 'Trip saved',
        errorTitle: 'Couldn’t end the trip',
        onSuccess: trip => {
          haptics.play('success');
          onEnded(trip?.id ?? null);
        },
      });
    }
  };
}
