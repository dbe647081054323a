import { findDailyRate } from '../data/perDiem/findDailyRate';
import { findPerDiemAreas } from '../data/perDiem/findPerDiemAreas';
import { getPerDiemCoverage } from '../operations/perDiem/getPerDiemCoverage';
import { refreshPerDiemRates } from '../operations/perDiem/refreshPerDiemRates';
import { listPerDiemFiles } from '../storage/perDiem/perDiemFiles';
import { api } from './api';
import { defineMutation, defineQuery } from './defineEndpoints';
import type { ProjectPerDiem } from '../models/records/projectPerDiem';
import type { CalendarDate } from '../models/time';

type AreaRequest = { zip: string; date: CalendarDate };
type DailyRateRequest = { perDiem: ProjectPerDiem; date: CalendarDate };

export const {
  useFindPerDiemAreasQuery,
  useFindDailyRateQuery,
  useGetPerDiemCoverageQuery,
  useRefreshPerDiemRatesMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    findPerDiemAreas: build.query(
      defineQuery(({ database }, { zip, date }: AreaRequest) =>
        findPerDiemAreas(listPerDiemFiles(database), zip, date),
      ),
    ),
    findDailyRate: build.query(
      defineQuery(({ database }, { perDiem, date }: DailyRateRequest) =>
        findDailyRate(listPerDiemFiles(database), perDiem, date),
      ),
    ),
    getPerDiemCoverage: build.query(defineQuery(getPerDiemCoverage)),
    refreshPerDiemRates: build.mutation(defineMutation(refreshPerDiemRates)),
  }),
});
