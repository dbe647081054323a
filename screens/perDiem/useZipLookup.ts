import { skipToken } from '@reduxjs/toolkit/query/react';
import { useToday } from '../../context/useToday';
import { ZIP_PATTERN } from '../../data/perDiem/findPerDiemAreas';
import { useFindPerDiemAreasQuery } from '../../store/perDiemApi';
import type { PerDiemArea } from '../../models/perDiem';

type ZipLookup = {
  areas: PerDiemArea[];
  /** Why a complete ZIP has no area, in the user's words. */
  problem: string | undefined;
};

/** Looks up today's rates as soon as `zip` is complete. */
export function useZipLookup(zip: string): ZipLookup {
  const date = useToday();
  const { currentData: areas } = useFindPerDiemAreasQuery(
    ZIP_PATTERN.test(zip) ? { zip, date } : skipToken,
  );
  let problem: string | undefined;
  if (areas === null) {
    problem =
      'The GSA rates on this device don’t cover today. Refresh them in Settings.';
  } else if (areas?.length === 0) {
    problem =
      'GSA has no rate for this ZIP code. Alaska, Hawaii and the territories aren’t in its table.';
  }
  return { areas: areas ?? [], problem };
}
