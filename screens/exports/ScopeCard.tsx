import Card from '../../components/Card';
import DateRow from '../../components/DateRow';
import SelectRow from '../../components/SelectRow';
import { useToday } from '../../context/useToday';
import { getExportRange } from '../../data/exports/exportPeriods';
import { useListClientsQuery } from '../../store/clientsApi';
import { useListProjectsQuery } from '../../store/projectsApi';
import { useTransferTexts } from '../transfer/useTransferTexts';

import type { ExportPeriod } from '../../data/exports/exportPeriods';
import type { ExportScope } from '../../data/exports/types';

export type ScopeChoice = ExportScope & { period: ExportPeriod | 'custom' };

const PERIOD_OPTIONS = [
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'lastQuarter', label: 'Last quarter' },
  { value: 'thisYear', label: 'This year' },
  { value: 'lastYear', label: 'Last year' },
  { value: 'all', label: 'All time' },
  { value: 'custom', label: 'Choose dates' },
] as const;

type Props = { value: ScopeChoice; onChange: (value: ScopeChoice) => void };

export default function ScopeCard({ value, onChange }: Props) {
  const today = useToday();
  const { formatRange } = useTransferTexts();
  const { data: clients = [] } = useListClientsQuery();
  const { data: projects = [] } = useListProjectsQuery();
  const { period, range, clientId, projectId } = value;
  const listOptions = (
    allLabel: string,
    items: { id: string; name: string }[],
  ) => [
    { value: null, label: allLabel },
    ...items.map(({ id, name }) => ({ value: id, label: name })),
  ];

  const handlePeriodChange = (next: ScopeChoice['period']) => {
    const customRange =
      period === 'all' ? getExportRange('thisYear', today) : range;
    onChange({
      ...value,
      period: next,
      range: next === 'custom' ? customRange : getExportRange(next, today),
    });
  };

  return (
    <Card>
      <SelectRow
        label="Period"
        description={
          period === 'all' || period === 'custom'
            ? undefined
            : formatRange(range)
        }
        options={PERIOD_OPTIONS}
        value={period}
        onChange={handlePeriodChange}
      />
      {period === 'custom' && (
        <DateRow
          label="From"
          value={range.from}
          onChange={from => onChange({ ...value, range: { ...range, from } })}
        />
      )}
      {period === 'custom' && (
        <DateRow
          label="To"
          value={range.to}
          error={
            range.to < range.from
              ? 'Choose a date on or after the first one.'
              : undefined
          }
          onChange={to => onChange({ ...value, range: { ...range, to } })}
        />
      )}
      <SelectRow
        label="Client"
        options={listOptions('All clients', clients)}
        value={clientId}
        onChange={id => onChange({ ...value, clientId: id, projectId: null })}
      />
      <SelectRow
        label="Project"
        options={listOptions(
          'All projects',
          projects.filter(
            project => !clientId || project.clientId === clientId,
          ),
        )}
        value={projectId}
        onChange={id => onChange({ ...value, projectId: id })}
      />
    </Card>
  );
}
