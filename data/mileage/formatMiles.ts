import type { NumberFormatter } from '../format/createNumberFormatter';

/** `18.4 mi`, `100.0 mi` */
export function formatMiles(
  { formatNumber, decimalSeparator }: NumberFormatter,
  milesTenths: number,
): string {
  const wholeMiles = formatNumber(Math.floor(milesTenths / 10));
  return `${wholeMiles}${decimalSeparator}${milesTenths % 10} mi`;
}
