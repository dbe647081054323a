import { useFormContext, useWatch } from 'react-hook-form';
import Card from '../../components/Card';
import NumberField from '../../components/form/NumberField';
import SwitchField from '../../components/form/SwitchField';
import type { PayRuleValues } from '../../data/pay/forms/payRuleForm';

type Props = { isDayRate?: boolean };

/** The overtime and turnaround cards, for a `FormProvider` that holds `PayRuleValues`. */
export default function PayRuleFields({ isDayRate = false }: Props) {
  const { control } = useFormContext<PayRuleValues>();
  const [hasOvertime, hasDoubleTime, hasTurnaround] = useWatch({
    control,
    name: ['hasOvertime', 'hasDoubleTime', 'hasTurnaround'],
  });

  return (
    <>
      <Card>
        <SwitchField
          control={control}
          name="hasOvertime"
          label="Overtime"
          description={
            isDayRate ? '1.5× past the day’s hours' : '1.5× on long days'
          }
        />
        {hasOvertime && !isDayRate && (
          <NumberField
            control={control}
            name="overtimeHours"
            label="Overtime after"
            suffix="hours"
          />
        )}
        {hasOvertime && (
          <SwitchField
            control={control}
            name="hasDoubleTime"
            label="Double time"
            description="2× on very long days"
          />
        )}
        {hasOvertime && hasDoubleTime && (
          <NumberField
            control={control}
            name="doubleTimeHours"
            label="Double time after"
            suffix="hours"
          />
        )}
      </Card>
      <Card>
        <SwitchField
          control={control}
          name="hasTurnaround"
          label="Short turnaround"
          description="Extra pay after too little rest"
        />
        {hasTurnaround && (
          <>
            <NumberField
              control={control}
              name="turnaroundHours"
              label="Minimum rest"
              suffix="hours"
            />
            <NumberField
              control={control}
              name="turnaroundMultiplier"
              label="Turnaround pay"
              suffix="×"
            />
          </>
        )}
      </Card>
    </>
  );
}
