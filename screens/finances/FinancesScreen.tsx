import { useNavigation } from '@react-navigation/native';
import Screen from '../../components/Screen';
import { useToday } from '../../context/useToday';
import { useGetEarningsQuery } from '../../store/financesApi';
import QueryView from '../shared/QueryView';
import FinanceCards from './FinanceCards';
import PeriodPicker from './PeriodPicker';
import { useSelectedPeriod } from './useSelectedPeriod';

export default function FinancesScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const [period, selectPeriod] = useSelectedPeriod();
  const query = useGetEarningsQuery({ period, today });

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
      <PeriodPicker period={period} onChange={selectPeriod} />
      <QueryView query={query}>
        {earnings => <FinanceCards earnings={earnings} range={period} />}
      </QueryView>
    </Screen>
  );
}
