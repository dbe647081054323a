import Card from '../../../components/Card';
import Section from '../../../components/Section';
import PerDiemRows from './PerDiemRows';
import type { BuilderFormMethods } from './useBuilderForm';
import type { BuilderFormValues } from '../../../data/invoices/forms/builderFormSchema';
import type { ProjectPerDiemPrice } from '../../../models/invoiceDraft';

type Props = {
  form: BuilderFormMethods;
  values: BuilderFormValues;
  prices: ProjectPerDiemPrice[];
};

export default function PerDiemSection({ form, values, prices }: Props) {
  if (prices.length === 0) {
    return null;
  }
  return (
    <Section title="Per diem">
      {prices.map(price => {
        const index = values.perDiems.findIndex(
          ({ projectId }) => projectId === price.projectId,
        );
        const fields = values.perDiems[index];
        return (
          fields && (
            <Card key={price.projectId}>
              <PerDiemRows
                form={form}
                index={index}
                price={price}
                label={prices.length > 1 ? price.projectName : 'Days'}
                dayAdjustment={fields.dayAdjustment}
                hasTypedAmount={fields.fallbackAmount !== ''}
              />
            </Card>
          )
        );
      })}
    </Section>
  );
}
