import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import Button from '../../components/Button';
import Card from '../../components/Card';
import NumberField from '../../components/form/NumberField';
import Section from '../../components/Section';
import StepScreen from '../../components/StepScreen';
import { useFormatter } from '../../context/useFormatter';
import { allowEmpty, createRateField } from '../../data/forms/fieldSchemas';
import { getRateDigits } from '../../data/money/currencies';

import type { UnratedProject } from '../../data/imports/missingRates';
import type { ImportRates } from '../../data/imports/types';

type Props = {
  projects: UnratedProject[];
  /** The earlier answer, when the user has come back to this step. */
  rates: ImportRates | undefined;
  onContinue: (rates: ImportRates) => void;
};

export default function RatesStep({ projects, rates, onContinue }: Props) {
  const formatter = useFormatter();
  const getInitialText = ({ id, suggestedRate }: UnratedProject) => {
    const rate = rates ? rates[id] : suggestedRate;
    return rate
      ? formatter.formatInput(rate, getRateDigits(formatter.currency))
      : '';
  };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ rates: z.array(allowEmpty(createRateField(formatter, 0))) }),
    ),
    defaultValues: { rates: projects.map(getInitialText) },
  });

  const handleContinue = handleSubmit(values =>
    onContinue(
      Object.fromEntries(
        projects.map(({ id }, index) => [id, values.rates[index] || null]),
      ),
    ),
  );

  return (
    <StepScreen
      title="What’s your hourly rate?"
      message="The file doesn’t say. A rate prices billable hours that have no amount, and becomes the rate of a new project."
      footer={<Button label="Continue" onPress={handleContinue} />}
    >
      <Section footnote="Amounts in the file stay as they are. Leave a rate empty to bring in just the hours.">
        <Card>
          {projects.map(({ id, name, clientName }, index) => (
            <NumberField
              key={id}
              control={control}
              name={`rates.${index}`}
              label={name}
              description={clientName === name ? undefined : clientName}
              prefix={formatter.currencySymbol}
              suffix="/ h"
            />
          ))}
        </Card>
      </Section>
    </StepScreen>
  );
}
