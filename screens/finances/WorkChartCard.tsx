import { useState } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import ChartLegend from '../../components/charts/ChartLegend';
import StackedBarChart from '../../components/charts/StackedBarChart';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { useTheme } from '../../context/useTheme';
import { useToday } from '../../context/useToday';
import { EARNINGS_KINDS, sumKinds } from '../../data/finances/buckets';
import {
  EARNINGS_KIND_LABELS,
  describeChange,
  describeRange,
  findAxisStep,
  getAxisLabel,
} from '../../data/finances/chartLabels';
import { createMeasures } from '../../data/finances/createMeasures';
import { sumBy } from '../../utils/arithmetic';
import type { Bucket } from '../../models/finances';
import type { Earnings } from '../../store/financesApi';

/** Includes `to`, so that a selected January 1 does not select all of January in a year. */
function getBucketKey({ from, to }: Bucket): string {
  return `${from}/${to}`;
}

type Props = { earnings: Earnings; measure: 'amounts' | 'minutes' };

/** Earnings or hours, stacked by tier. Selecting a bar shows its figures. */
export default function WorkChartCard({ earnings, measure }: Props) {
  const { unit, buckets, comparison } = earnings;
  const formatter = useFormatter();
  const today = useToday();
  const { colors } = useTheme();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const { title, formatValue, formatAxisValue, axisUnit } =
    createMeasures(formatter)[measure];
  const kindColors = { ...colors.tier, other: colors.success };
  const getTotal = (bucket: Bucket) => sumKinds(bucket[measure]);
  const describeBucket = (bucket: Bucket) =>
    `${describeRange(formatter, bucket, today)}: ${formatValue(getTotal(bucket))}`;

  const selected = buckets.find(bucket => getBucketKey(bucket) === selectedKey);
  const shownBuckets = selected ? [selected] : buckets;
  const total = sumBy(shownBuckets, getTotal);
  const change = !selected && describeChange(total, comparison[measure]);
  const peak = buckets.reduce((highest, bucket) =>
    getTotal(bucket) > getTotal(highest) ? bucket : highest,
  );
  const axisStep = findAxisStep(getTotal(peak) / 2, axisUnit);
  const heading = selected
    ? `${title}, ${describeRange(formatter, selected, today)}`
    : title;

  return (
    <Card isPadded>
      <Stack gap="xxs">
        <Stack direction="row" justify="space-between" gap="xs" isWrapping>
          <Text variant="secondary" color="muted">
            {heading}
          </Text>
          {!!change && (
            <Tag
              label={`${change} ${describeRange(formatter, comparison, today)}`}
              tone={total > comparison[measure] ? 'success' : 'neutral'}
            />
          )}
        </Stack>
        <View
          accessible
          aria-label={`${heading}: ${formatValue(total)}. The chart’s highest bar is ${describeBucket(peak)}.`}
        >
          <Text variant="amount" isFitted>
            {formatValue(total)}
          </Text>
        </View>
      </Stack>
      <StackedBarChart
        bars={buckets.map(bucket => ({
          key: getBucketKey(bucket),
          axisLabel: getAxisLabel(formatter, bucket.from, {
            unit,
            bucketCount: buckets.length,
          }),
          accessibilityLabel: describeBucket(bucket),
          segments: EARNINGS_KINDS.map(kind => ({
            value: bucket[measure][kind],
            color: kindColors[kind],
          })),
        }))}
        axisLabels={[0, axisStep, 2 * axisStep].map(formatAxisValue)}
        maximum={2 * axisStep}
        selectedKey={selected ? selectedKey : null}
        onSelect={setSelectedKey}
      />
      <ChartLegend
        items={EARNINGS_KINDS.filter(kind =>
          buckets.some(bucket => bucket[measure][kind] !== 0),
        ).map(kind => ({
          label: EARNINGS_KIND_LABELS[kind],
          value: formatValue(
            sumBy(shownBuckets, bucket => bucket[measure][kind]),
          ),
          color: kindColors[kind],
        }))}
      />
    </Card>
  );
}
