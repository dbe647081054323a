import type { NumberFormatter } from '../../data/format/createNumberFormatter';
import type { PerDiemArea } from '../../models/perDiem';

export function describeArea(
  { formatWholeAmount }: NumberFormatter,
  { mie, lodging }: PerDiemArea,
): string {
  return `${formatWholeAmount(mie)} a day for meals · lodging up to ${formatWholeAmount(lodging)}`;
}
