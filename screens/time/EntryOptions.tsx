import type { Control } from 'react-hook-form';
import Card from '../../components/Card';
import Disclosure from '../../components/Disclosure';
import SelectField from '../../components/form/SelectField';
import SwitchField from '../../components/form/SwitchField';
import { useListProjectsQuery } from '../../store/projectsApi';
import { ROUNDING_OPTIONS } from '../settings/settingOptions';
import type { EntryValues } from '../../data/time/entryForm';

type Props = { control: Control<EntryValues>; values: EntryValues };

export default function EntryOptions({ control, values }: Props) {
  const { data: projects = [] } = useListProjectsQuery();
  const projectOptions = projects
    .filter(({ id, isArchived }) => !isArchived || id === values.projectId)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Disclosure
      label="More options"
      description="Billable, rounding and project"
      isInitiallyOpen={!values.isBillable}
    >
      <Card>
        <SwitchField
          control={control}
          name="isBillable"
          label="Billable"
          description="When off, the hours count but earn nothing"
        />
        <SelectField
          control={control}
          name="roundingMinutes"
          label="Rounding"
          options={ROUNDING_OPTIONS}
        />
        <SelectField
          control={control}
          name="projectId"
          label="Project"
          options={projectOptions}
        />
      </Card>
    </Disclosure>
  );
}
