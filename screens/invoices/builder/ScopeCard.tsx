import Card from '../../../components/Card';
import DateField from '../../../components/form/DateField';
import SelectField from '../../../components/form/SelectField';
import SelectRow from '../../../components/SelectRow';
import type { ClientOption } from './ClientChooser';
import type { BuilderControl } from './useBuilderForm';
import type { Option } from '../../../components/types';
import type { BuilderFormValues } from '../../../data/invoices/forms/builderFormSchema';
import type { BillingPeriod } from '../../../data/invoices/forms/selection';
import type { Project } from '../../../models/records/project';

const PERIOD_OPTIONS: Option<BillingPeriod>[] = [
  { value: 'all', label: 'Everything unbilled' },
  { value: 'thisWeek', label: 'This week' },
  { value: 'lastWeek', label: 'Last week' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'custom', label: 'Custom range' },
];

type Props = {
  control: BuilderControl;
  values: BuilderFormValues;
  clients: ClientOption[];
  projects: Project[];
  onClientChange: (client: ClientOption) => void;
};

export default function ScopeCard({
  control,
  values,
  clients,
  projects,
  onClientChange,
}: Props) {
  const projectOptions = projects
    .filter(it => it.clientId === values.clientId || it.id === values.projectId)
    .map(({ id, name }) => ({ value: id, label: name }));

  const handleClientChange = (clientId: string): void => {
    const client = clients.find(({ id }) => id === clientId);
    if (client && clientId !== values.clientId) {
      onClientChange(client);
    }
  };

  return (
    <Card>
      <SelectRow
        label="Client"
        options={clients.map(({ id, name }) => ({ value: id, label: name }))}
        value={values.clientId}
        onChange={handleClientChange}
      />
      <SelectField
        control={control}
        name="projectId"
        label="Project"
        options={[{ value: null, label: 'All projects' }, ...projectOptions]}
      />
      <SelectField
        control={control}
        name="period"
        label="Dates"
        options={PERIOD_OPTIONS}
      />
      {values.period === 'custom' && (
        <>
          <DateField control={control} name="from" label="From" />
          <DateField
            control={control}
            name="to"
            label="To"
            description={
              values.to < values.from ? 'Before the From date' : undefined
            }
          />
        </>
      )}
    </Card>
  );
}
