import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import { useSettings } from '../../context/useSettings';
import { useToday } from '../../context/useToday';
import { sumKinds } from '../../data/finances/buckets';
import { createPeriod } from '../../data/finances/periods';
import { useGetEarningsQuery } from '../../store/financesApi';
import { size } from '../../styles/metrics';
import QueryView from '../shared/QueryView';
import TaxCard from '../tax/TaxCard';
import ClientsCard from './ClientsCard';
import PeriodPicker from './PeriodPicker';
import WorkChartCard from './WorkChartCard';

export default function FinancesScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const { weekStartDay } = useSettings();
  const hasTwoColumns = useWindowDimensions().width >= size.twoColumnWindow;
  const [period, setPeriod] = useState(() =>
    createPeriod('month', today, weekStartDay),
  );
  const query = useGetEarningsQuery({ period, today });
  const hasHours = query.data?.buckets.some(
    bucket => sumKinds(bucket.minutes) > 0,
  );

  const earningsCard = (
    <QueryView query={query}>
      {earnings =>
        hasHours ||
        earnings.buckets.some(bucket => sumKinds(bucket.amounts) > 0) ? (
          <WorkChartCard earnings={earnings} measure="amounts" />
        ) : (
          <Card>
            <EmptyState
              icon="bar-chart-2"
              title="No work in this period"
              message="Clock in or add an entry, and what you earn shows up here."
              secondaryAction={{
                label: 'Go to projects',
                onPress: () =>
                  navigation.navigate('Home', { screen: 'Projects' }),
              }}
            />
          </Card>
        )
      }
    </QueryView>
  );
  const hoursCard = query.data && hasHours && (
    <WorkChartCard earnings={query.data} measure="minutes" />
  );
  const clientsCard = <ClientsCard from={period.from} to={period.to} />;

  return (
    <Screen
      variant="tab"
      title="Finances"
      isWide
      actions={[
        {
          icon: 'map',
          label: 'Project map',
          onPress: () => navigation.navigate('ProjectMap'),
        },
      ]}
    >
      <PeriodPicker period={period} onChange={setPeriod} />
      {hasTwoColumns ? (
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
      )}
    </Screen>
  );
}
