import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useFormatter } from '../../context/useFormatter';
import { formatDuration, getInitials } from '../../data/format/text';
import { useGetProfitsQuery } from '../../store/financesApi';
import QueryView from '../shared/QueryView';
import ProfitCard from './ProfitCard';
import type { ProfitSummary, ProjectProfit } from '../../models/finances';
import type { ScreenProps } from '../../models/routes/routes';

export default function ProfitabilityScreen({
  navigation,
  route,
}: ScreenProps<'Profitability'>) {
  const { clientId, ...range } = route.params;
  const { formatAmount } = useFormatter();
  const query = useGetProfitsQuery(range);
  const client = query.data?.clients.find(({ id }) => id === clientId);

  const isClientMissing = clientId !== undefined && query.data && !client;

  const handleOpen = (summary: ProfitSummary | ProjectProfit) =>
    'clientId' in summary
      ? navigation.push('ProjectProfit', { ...range, projectId: summary.id })
      : navigation.push('Profitability', { ...range, clientId: summary.id });

  return (
    <Screen variant="pushed" title={client?.name ?? 'Profit'} body="list">
      <QueryView query={isClientMissing ? { ...query, data: null } : query}>
        {({ total, unassignedCosts, clients, projects }) => (
          <CardList<ProfitSummary | ProjectProfit>
            header={
              <Section
                footnote={
                  !client && unassignedCosts !== 0
                    ? `Includes ${formatAmount(unassignedCosts)} of costs with no project, which the lists below leave out.`
                    : undefined
                }
              >
                <ProfitCard summary={client ?? total} range={range} />
              </Section>
            }
            sections={[
              {
                key: 'clients',
                title: 'By client',
                items: client ? [] : clients,
              },
              {
                key: 'projects',
                title: 'By project',
                items: projects.filter(
                  project => !client || project.clientId === client.id,
                ),
              },
            ]}
            getKey={summary => summary.id}
            renderItem={summary => (
              <Row
                glyph={
                  'icon' in summary
                    ? { icon: summary.icon, color: summary.color }
                    : {
                        initials: getInitials(summary.name),
                        color: summary.color,
                      }
                }
                title={summary.name}
                subtitle={formatDuration(summary.minutes)}
                value={formatAmount(summary.profit)}
                valueCaption={
                  summary.hourlyProfit === null
                    ? undefined
                    : `${formatAmount(summary.hourlyProfit)} / h`
                }
                hasChevron
                onPress={() => handleOpen(summary)}
              />
            )}
            empty={
              <EmptyState
                icon="bar-chart-2"
                title="No work in this period"
                message="Go back and choose another period."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
