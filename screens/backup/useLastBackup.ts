import { useToday } from '../../context/useToday';
import { useGetDeviceSettingsQuery } from '../../store/coreApi';
import { countDaysBetween } from '../../utils/calendarDate';
import { useTransferTexts } from '../transfer/useTransferTexts';

type LastBackup = { timeMs: number; ageText: string };

/** `null` when there has been none, and `undefined` while loading. */
export function useLastBackup(): LastBackup | null | undefined {
  const today = useToday();
  const { getDate, formatCount } = useTransferTexts();
  const timeMs = useGetDeviceSettingsQuery().data?.lastBackupAtMs;
  if (timeMs === null || timeMs === undefined) {
    return timeMs;
  }
  const dayCount = Math.max(countDaysBetween(getDate(timeMs), today), 0);
  const ageText =
    ['Today', 'Yesterday'][dayCount] ?? `${formatCount(dayCount, 'day')} ago`;
  return { timeMs, ageText };
}
