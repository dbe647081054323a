import {
  deleteMileageRate,
  saveMileageRate,
} from '../operations/mileage/editMileageRates';
import {
  deleteTrip,
  findTrip,
  saveTrip,
} from '../operations/mileage/editTrips';
import { discardTrip, endTrip } from '../operations/mileage/endTrip';
import { getRecordedRoute } from '../operations/mileage/getRecordedRoute';
import { repriceTrips } from '../operations/mileage/repriceTrips';
import { startTrip } from '../operations/mileage/startTrip';
import { listMileageRates } from '../storage/mileage/mileageRates';
import {
  findRecordingTrip,
  updateRecordingTrip,
} from '../storage/mileage/recordingTrip';
import {
  listRecentTrips,
  listTrips,
  sumTripsByMonth,
} from '../storage/mileage/tripList';
import { api } from './api';
import {
  defineAsyncQuery,
  defineMutation,
  definePagedQuery,
  defineQuery,
} from './defineEndpoints';
import type { MonthTotalScope } from '../models/costList';

export const {
  useListTripsInfiniteQuery,
  useSumTripsByMonthQuery,
  useListRecentTripsQuery,
  useFindTripQuery,
  useSaveTripMutation,
  useDeleteTripMutation,
  useGetRecordingQuery,
  useGetRecordedRouteQuery,
  useStartTripMutation,
  useSetRecordingProjectMutation,
  useEndTripMutation,
  useDiscardTripMutation,
  useListMileageRatesQuery,
  useSaveMileageRateMutation,
  useDeleteMileageRateMutation,
  useRepriceTripsMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listTrips: build.infiniteQuery(
      definePagedQuery(({ database }, searchText: string, page) =>
        listTrips(database, searchText, page),
      ),
    ),
    sumTripsByMonth: build.query(
      defineQuery(({ database }, scope: MonthTotalScope) =>
        sumTripsByMonth(database, scope),
      ),
    ),
    listRecentTrips: build.query(
      defineQuery(({ database }) => listRecentTrips(database)),
    ),
    findTrip: build.query(defineQuery(findTrip)),
    saveTrip: build.mutation(defineMutation(saveTrip)),
    deleteTrip: build.mutation(defineMutation(deleteTrip)),
    getRecording: build.query(
      defineQuery(({ database }) => ({ trip: findRecordingTrip(database) })),
    ),
    // Follows its argument instead of the points, which arrive every second.
    getRecordedRoute: build.query({
      ...defineAsyncQuery([], async (context, _milesTenths: number) =>
        getRecordedRoute(context),
      ),
      keepUnusedDataFor: 0,
    }),
    startTrip: build.mutation(defineMutation(startTrip)),
    setRecordingProject: build.mutation(
      defineMutation(({ database }, projectId: string | null) =>
        database.write(transaction =>
          updateRecordingTrip(transaction, { projectId }),
        ),
      ),
    ),
    endTrip: build.mutation(defineMutation(endTrip)),
    discardTrip: build.mutation(defineMutation(discardTrip)),
    listMileageRates: build.query(
      defineQuery(({ database }) => listMileageRates(database)),
    ),
    saveMileageRate: build.mutation(defineMutation(saveMileageRate)),
    deleteMileageRate: build.mutation(defineMutation(deleteMileageRate)),
    repriceTrips: build.mutation(defineMutation(repriceTrips)),
  }),
});
