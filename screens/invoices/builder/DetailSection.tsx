import { useFormState } from 'react-hook-form';
import Card from '../../../components/Card';
import Disclosure from '../../../components/Disclosure';
import DateField from '../../../components/form/DateField';
import NumberField from '../../../components/form/NumberField';
import SegmentedField from '../../../components/form/SegmentedField';
import TextField from '../../../components/form/TextField';
import Section from '../../../components/Section';
import { useFormatter } from '../../../context/useFormatter';
import { addDays } from '../../../utils/calendarDate';
import type { BuilderFormMethods } from './useBuilderForm';
import type { BuilderFormValues } from '../../../data/invoices/forms/builderFormSchema';

const TERMS_PATTERN = /^\d{1,3}$/;
const DISCOUNT_KINDS = [
  { value: 'percent', label: 'Percent' },
  { value: 'amount', label: 'Amount' },
];

type Props = { form: BuilderFormMethods; values: BuilderFormValues };

export default function DetailSection({ form: { control }, values }: Props) {
  const { formatDate, currencySymbol } = useFormatter();
  const { errors } = useFormState({ control });
  const { discount, salesTaxThousandths, issueDate, termsDays } = values;
  const dueText = TERMS_PATTERN.test(termsDays)
    ? formatDate(addDays(issueDate, Number(termsDays)), 'full')
    : undefined;

  return (
    <Section title="Details">
      <Card>
        <DateField control={control} name="issueDate" label="Issue date" />
        <NumberField
          control={control}
          name="termsDays"
          label="Payment due in"
          description={dueText}
          kind="integer"
          suffix="days"
        />
        <TextField
          control={control}
          name="poNumber"
          label="PO number"
          kind="code"
          placeholder="Optional"
        />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Printed under the lines"
          isMultiline
        />
      </Card>
      <Disclosure
        label="Discount and sales tax"
        description="Not applied to expenses, mileage or per diem"
        isInitiallyOpen={discount[discount.kind] + salesTaxThousandths !== ''}
        isForcedOpen={!!(errors.discount ?? errors.salesTaxThousandths)}
      >
        <Card>
          <SegmentedField
            control={control}
            name="discount.kind"
            label="Discount type"
            options={DISCOUNT_KINDS}
          />
          <NumberField
            key={discount.kind}
            control={control}
            name={`discount.${discount.kind}`}
            label="Discount"
            placeholder="0"
            {...(discount.kind === 'percent'
              ? { suffix: '%' }
              : { prefix: currencySymbol })}
          />
          <NumberField
            control={control}
            name="salesTaxThousandths"
            label="Sales tax"
            description="After the discount"
            placeholder="0"
            suffix="%"
          />
        </Card>
      </Disclosure>
    </Section>
  );
}
