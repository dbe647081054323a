import type { NumberFormatter } from '../format/createNumberFormatter';

/** `12 KB`, `3.4 MB`, `1.2 GB` */
export function formatBytes(
  formatter: Pick<NumberFormatter, 'formatNumber'>,
  sizeBytes: number,
): string {
  if (sizeBytes < 1e6) {
    return `${formatter.formatNumber(Math.ceil(sizeBytes / 1e3))} KB`;
  }
  const [unit, unitBytes] = sizeBytes < 1e9 ? ['MB', 1e6] : ['GB', 1e9];
  const tenths = Math.round((sizeBytes / unitBytes) * 10);
  return `${formatter.formatNumber(tenths, 1)} ${unit}`;
}
