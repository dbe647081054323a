import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import EmptyState from '../../components/EmptyState';
import Stack from '../../components/Stack';
import { sumKinds } from '../../data/finances/buckets';
import { size } from '../../styles/metrics';
import TaxCard from '../tax/TaxCard';
import ClientsCard from './ClientsCard';
import WorkChartCard from './WorkChartCard';
import type { Earnings } from '../../store/financesApi';
import type { DateRange } from '../../models/time';

type Props = { earnings: Earnings; range: DateRange };

export default function FinanceCards({ earnings, range }: Props) {
  const navigation = useNavigation();
  const hasTwoColumns = useWindowDimensions().width >= size.twoColumnWindow;
  const { buckets } = earnings;
  const hasHours = buckets.some(bucket => sumKinds(bucket.minutes) > 0);
  const hasAmounts = buckets.some(bucket => sumKinds(bucket.amounts) > 0);

  const earningsCard =
    hasHours || hasAmounts ? (
      <WorkChartCard earnings={earnings} measure="amounts" />
    ) : (
      <Card>
        <EmptyState
          icon="bar-chart-2"
          title="No work in this period"
          message="Clock in or add an entry, and what you earn shows up here."
          secondaryAction={{
            label: 'Go to Projects',
            onPress: () => navigation.navigate('Home', { screen: 'Projects' }),
          }}
        />
      </Card>
    );
  const hoursCard = hasHours && (
    <WorkChartCard earnings={earnings} measure="minutes" />
  );
  const clientsCard = <ClientsCard from={range.from} to={range.to} />;

  return hasTwoColumns ? (
    <Columns gap="md">
      <Stack>
        {earningsCard}
        {hoursCard}
      </Stack>
      <Stack>
        <TaxCard />
        {clientsCard}
      </Stack>
    </Columns>
  ) : (
    <>
      {earningsCard}
      <TaxCard />
      {clientsCard}
      {hoursCard}
    </>
  );
}
