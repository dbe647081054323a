import { MINUTES_PER_HOUR } from '../../utils/duration';
import { formatDuration } from '../format/text';
import { toAmount } from '../money/arithmetic';
import { getMinorUnitDigits } from '../money/currencies';
import { formatAxisAmount } from './chartLabels';
import type { Formatter } from '../format/createFormatter';

type Measure = {
  title: string;
  formatValue: (value: number) => string;
  formatAxisValue: (value: number) => string;
  /** Axis values are multiples of this. */
  axisUnit: number;
};

/** How a chart shows each measure of a `Bucket`. */
export function createMeasures(
  formatter: Formatter,
): Record<'amounts' | 'minutes', Measure> {
  return {
    amounts: {
      title: 'Earned',
      formatValue: value => formatter.formatAmount(toAmount(value)),
      formatAxisValue: value => formatAxisAmount(formatter, value),
      axisUnit: 10 ** getMinorUnitDigits(formatter.currency),
    },
    minutes: {
      title: 'Worked',
      formatValue: formatDuration,
      formatAxisValue: formatDuration,
      axisUnit: MINUTES_PER_HOUR,
    },
  };
}
