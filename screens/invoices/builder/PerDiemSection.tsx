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

function describeUnmarkedDates(
  prices: ProjectPerDiemPrice[],
): string | undefined {
  const dateCount = prices.reduce(
    (sum, price) => sum + price.unmarkedDateCount,
    0,
  );
  if (dateCount === 0) {
    return undefined;
  }
  return dateCount === 1
    ? '1 work day on this invoice isn’t marked for per diem.'
    : `${dateCount} work days on this invoice aren’t marked for per diem.`;
}

export default function PerDiemSection({ form, values, prices }: Props) {
  if (prices.length === 0) {
    return null;
  }
  return (
    <Section title="Per diem" footnote={describeUnmarkedDates(prices)}>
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
