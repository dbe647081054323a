import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useFormatter } from '../../context/useFormatter';
import { useGetProfitsQuery } from '../../store/financesApi';
import QueryView from '../shared/QueryView';
import type { DateRange } from '../../models/time';

const SHOWN_CLIENT_COUNT = 5;

export default function ClientsCard(range: DateRange) {
  const navigation = useNavigation();
  const { formatAmount, formatWholeAmount } = useFormatter();
  const query = useGetProfitsQuery(range);

  return (
    <QueryView query={query}>
      {({ total, clients }) =>
        clients.length > 0 && (
          <Card title="By client">
            {clients.slice(0, SHOWN_CLIENT_COUNT).map(client => (
              <Touchable
                key={client.id}
                accessibilityLabel={`${client.name}, earned ${formatAmount(client.earnings)}`}
                onPress={() =>
                  navigation.navigate('Profitability', {
                    ...range,
                    clientId: client.id,
                  })
                }
              >
                <Stack gap="sm">
                  <Stack direction="row" gap="sm" align="baseline">
                    <Stack isFlexible>
                      <Text variant="rowTitle">{client.name}</Text>
                    </Stack>
                    {client.hourlyProfit !== null && (
                      <Text variant="caption" color="muted">
                        {formatWholeAmount(client.hourlyProfit)} / h
                      </Text>
                    )}
                    <Text variant="label">{formatAmount(client.earnings)}</Text>
                  </Stack>
                  <ProgressBar
                    fraction={client.earnings / total.earnings}
                    color={client.color}
                    accessibilityLabel="Share of earnings"
                  />
                </Stack>
              </Touchable>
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
