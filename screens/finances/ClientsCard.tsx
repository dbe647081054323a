import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useGetProfitsQuery } from '../../store/financesApi';
import QueryView from '../shared/QueryView';
import ClientEarningsRow from './ClientEarningsRow';
import type { DateRange } from '../../models/time';

const SHOWN_CLIENT_COUNT = 5;

export default function ClientsCard(range: DateRange) {
  const navigation = useNavigation();
  const query = useGetProfitsQuery(range);

  return (
    <QueryView query={query}>
      {({ total, clients }) =>
        clients.length > 0 && (
          <Card title="By client">
            {clients.slice(0, SHOWN_CLIENT_COUNT).map(client => (
              <ClientEarningsRow
                key={client.id}
                client={client}
                totalEarnings={total.earnings}
                onPress={() =>
                  navigation.navigate('Profitability', {
                    ...range,
                    clientId: client.id,
                  })
                }
              />
            ))}
            <Button
              variant="plain"
              isCompact
              label="Profit by client and project"
              onPress={() => navigation.navigate('Profitability', range)}
            />
          </Card>
        )
      }
    </QueryView>
  );
}
