import { useServices } from '../../context/useServices';
import { formatCount } from '../../data/format/text';
import { useRestoreRecordMutation } from '../../store/coreApi';
import {
  useDeleteMileageRateMutation,
  useRepriceTripsMutation,
  useSaveMileageRateMutation,
} from '../../store/mileageApi';
import { useAction } from '../shared/useAction';
import type { MileageRateDraft } from '../../models/records/mileageRate';

type RateTableActions = {
  saveRate: (rate: MileageRateDraft) => void;
  deleteRate: (rateId: string) => void;
};

/** Each change offers to reprice the unbilled trips that it affects, then calls `onDone`. */
export function useRateTableActions(onDone: () => void): RateTableActions {
  const { dialogs } = useServices();
  const [saveMileageRate] = useSaveMileageRateMutation();
  const [deleteMileageRate] = useDeleteMileageRateMutation();
  const [repriceTrips] = useRepriceTripsMutation();
  const [restoreRecord] = useRestoreRecordMutation();
  const { run } = useAction();

  /** Returns the ids of the trips that were repriced. */
  async function offerRepricing(tripIds: string[]): Promise<string[]> {
    const isConfirmed =
      tripIds.length > 0 &&
      (await dialogs.confirm({
        title: `Reprice ${formatCount(tripIds.length, 'unbilled trip')}?`,
        message:
          'They use the old rate. Trips with their own rate or on an invoice don’t change.',
        confirmLabel: 'Reprice',
        cancelLabel: 'Leave as is',
      }));
    if (!isConfirmed) {
      return [];
    }
    await repriceTrips(tripIds).unwrap();
    return tripIds;
  }

  return {
    saveRate: rate =>
      run(
        async () => {
          const change = await saveMileageRate(rate).unwrap();
          await offerRepricing(change.outdatedTripIds);
        },
        { successMessage: 'Rate saved', onSuccess: onDone },
      ),
    deleteRate: id =>
      run(
        async () => {
          const change = await deleteMileageRate(id).unwrap();
          return offerRepricing(change.outdatedTripIds);
        },
        {
          successMessage: 'Rate deleted',
          undo: async repricedTripIds => {
            await restoreRecord({ collection: 'mileageRates', id }).unwrap();
            await repriceTrips(repricedTripIds).unwrap();
          },
          onSuccess: onDone,
        },
      ),
  };
}
