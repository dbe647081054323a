import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { formatCount, getInitials } from '../../data/format/text';
import { useListClientsQuery } from '../../store/clientsApi';
import QueryView from '../shared/QueryView';
import type { ScreenProps } from '../../models/routes/routes';

export default function ClientsScreen({ navigation }: ScreenProps<'Clients'>) {
  const query = useListClientsQuery();
  const addAction = {
    label: 'Add client',
    icon: 'plus',
    onPress: () => navigation.navigate('ClientEdit', {}),
  } as const;

  return (
    <Screen variant="pushed" title="Clients" body="list" actions={[addAction]}>
      <QueryView query={query}>
        {clients => (
          <CardList
            sections={[
              {
                key: 'active',
                items: clients.filter(client => !client.isArchived),
              },
              {
                key: 'archived',
                title: 'Archived',
                items: clients.filter(client => client.isArchived),
              },
            ]}
            getKey={client => client.id}
            renderItem={client => (
              <Row
                glyph={{
                  initials: getInitials(client.name),
                  color: client.color,
                }}
                title={client.name}
                subtitle={client.email || 'No email yet'}
                isSubtitleTruncated
                hasChevron
                onPress={() =>
                  navigation.navigate('ClientEdit', { clientId: client.id })
                }
              >
                <Text variant="caption" color="muted">
                  {formatCount(client.projectCount, 'project')}
                </Text>
              </Row>
            )}
            empty={
              <EmptyState
                icon="users"
                title="No clients yet"
                message="A client is who your invoices go to."
                action={addAction}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
