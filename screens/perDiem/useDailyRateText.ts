import { skipToken } from '@reduxjs/toolkit/query/react';
import { useFormatter } from '../../context/useFormatter';
import { convertAmountToRate } from '../../data/money/arithmetic';
import { MISSING_RATE_TEXTS } from '../../data/perDiem/missingRateTexts';
import { useFindDailyRateQuery } from '../../store/perDiemApi';
import type { ProjectPerDiem } from '../../models/records/projectPerDiem';
import type { CalendarDate } from '../../models/time';

/** Returns `$86 a day · Los Angeles, CA`, or why there is no rate. */
export function useDailyRateText(
  perDiem: ProjectPerDiem | null,
  date: CalendarDate,
): string | undefined {
  const { formatShortRate } = useFormatter();
  const { data: rate } = useFindDailyRateQuery(
    perDiem ? { perDiem, date } : skipToken,
  );
  if (!perDiem || !rate) {
    return undefined;
  }
  if ('reason' in rate) {
    return `${MISSING_RATE_TEXTS[rate.reason]} The invoice will ask for one.`;
  }
  const amountText = formatShortRate(convertAmountToRate(rate.amount));
  return `${amountText} a day · ${rate.placeName ?? 'agreed amount'}`;
}
