import type { ReactElement } from 'react';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { formatMiles } from '../../data/mileage/formatMiles';
import { ZERO_AMOUNT } from '../../data/money/arithmetic';
import type { Trip } from '../../models/records/trip';

/** `mileage` is absent while the form cannot be priced. */
type Props = { mileage: Trip['mileage'] | undefined };

export default function MileageSummary({ mileage }: Props): ReactElement {
  const formatter = useFormatter();

  return (
    <Card isPadded>
      <Stack gap="none" align="center">
        <Text variant="display" color={mileage ? 'text' : 'muted'} isFitted>
          {formatter.formatAmount(mileage?.amount ?? ZERO_AMOUNT)}
        </Text>
        <Text variant="secondary" color="muted" align="center">
          {mileage
            ? `${formatMiles(formatter, mileage.milesTenths)} × ${formatter.formatRate(mileage.ratePerMile)}`
            : 'Distance × rate per mile'}
        </Text>
      </Stack>
    </Card>
  );
}
