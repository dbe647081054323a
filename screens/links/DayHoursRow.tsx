import RowFrame from '../../components/RowFrame';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import TierBar from '../../components/TierBar';
import type { DayView } from '../../models/snapshot';

type Props = { day: DayView };

/** The bar spans the row, so that every day has the same scale. */
export default function DayHoursRow({ day: { name, text, bars } }: Props) {
  const isWorked = bars.length > 0;

  return (
    <RowFrame>
      <Stack gap="sm" isFlexible>
        <Stack direction="row" justify="space-between" gap="sm" isWrapping>
          <Text variant="rowTitle">{name}</Text>
          {isWorked ? (
            <Text variant="label">{text}</Text>
          ) : (
            <Text color="muted">–</Text>
          )}
        </Stack>
        {isWorked && (
          <TierBar
            total={1}
            segments={bars.map(({ tier, fraction }) => ({
              tier,
              value: fraction,
            }))}
          />
        )}
      </Stack>
    </RowFrame>
  );
}
