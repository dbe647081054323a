import { MINUTES_PER_HOUR } from '../../utils/duration';

/** `12h 30m`, `13h`, `48 min` */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (minutes === 0) {
    return `${hours}h`;
  }
  return hours === 0
    ? `${minutes} min`
    : `${hours}h ${String(minutes).padStart(2, '0')}m`;
}

/** `1 day`, `4 days` */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `HL` for `Harbor Light Films` */
export function getInitials(name: string): string {
  return (name.match(/[\p{L}\p{N}][\p{L}\p{N}'’]*/gu) ?? [])
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}
