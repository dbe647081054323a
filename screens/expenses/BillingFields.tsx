import { useWatch } from 'react-hook-form';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import Card from '../../components/Card';
import SelectField from '../../components/form/SelectField';
import SwitchField from '../../components/form/SwitchField';
import { useProjectOptions } from './useProjectOptions';

type BillingValues = { projectId: string | null; isReimbursable: boolean };

type Props<Values extends BillingValues, Output> = {
  control: Control<Values, unknown, Output>;
};

/** The project of an expense or a trip, and whether its client pays for it. */
export default function BillingFields<Values extends BillingValues, Output>({
  control,
}: Props<Values, Output>): ReactElement {
  // TypeScript cannot derive the field paths of a generic form.
  const billingControl = control as unknown as Control<BillingValues>;
  const projectId = useWatch({ control: billingControl, name: 'projectId' });
  const options = useProjectOptions(projectId);

  return (
    <Card>
      <SelectField
        control={billingControl}
        name="projectId"
        label="Project"
        options={options}
      />
      {projectId !== null && (
        <SwitchField
          control={billingControl}
          name="isReimbursable"
          label="Bill to client"
          description="Goes on the project’s next invoice"
        />
      )}
    </Card>
  );
}
