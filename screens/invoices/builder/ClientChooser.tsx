import { useNavigation } from '@react-navigation/native';
import ActionRow from '../../../components/ActionRow';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { useFormatter } from '../../../context/useFormatter';
import { getInitials } from '../../../data/format/text';
import { toAmount } from '../../../data/money/arithmetic';
import { useListProjectSummariesQuery } from '../../../store/projectsApi';
import { sumBy } from '../../../utils/arithmetic';
import { sortBy } from '../../../utils/collections';
import type { Client } from '../../../models/records/client';
import type { ProjectColor } from '../../../models/records/project';

export type ClientOption = Client & { color: ProjectColor };

type Props = {
  clients: ClientOption[];
  onChoose: (client: ClientOption) => void;
};

export default function ClientChooser({ clients, onChoose }: Props) {
  const navigation = useNavigation();
  const { formatAmount } = useFormatter();
  const { data: projects = [] } = useListProjectSummariesQuery();
  const describeClient = ({ id, isArchived }: Client): string => {
    const amount = sumBy(
      projects.filter(project => project.clientId === id),
      project => project.unbilledAmount,
    );
    if (amount > 0) {
      return `${formatAmount(toAmount(amount))} not invoiced`;
    }
    return isArchived ? 'Archived' : 'Nothing to invoice';
  };
  const newClient = {
    label: 'New client',
    icon: 'plus' as const,
    onPress: () => navigation.navigate('ClientEdit', {}),
  };

  if (clients.length === 0) {
    return (
      <EmptyState
        icon="users"
        title="Who is it for?"
        message="Add a client first. Their name and address go on the invoice."
        action={newClient}
      />
    );
  }
  return (
    <Section title="Who is it for?">
      <Card>
        {sortBy(clients, client => Number(client.isArchived)).map(client => (
          <Row
            key={client.id}
            title={client.name}
            subtitle={describeClient(client)}
            glyph={{ initials: getInitials(client.name), color: client.color }}
            hasChevron
            onPress={() => onChoose(client)}
          />
        ))}
        <ActionRow {...newClient} />
      </Card>
    </Section>
  );
}
