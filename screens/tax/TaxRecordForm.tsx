import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DateField from '../../components/form/DateField';
import NumberField from '../../components/form/NumberField';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import {
  createTaxRecordFormSchema,
  getCurrentQuarter,
} from '../../data/tax/taxForms';
import { useListClientsQuery } from '../../store/clientsApi';
import {
  useDeleteTaxRecordMutation,
  useSaveTaxRecordMutation,
} from '../../store/taxApi';
import { getYear } from '../../utils/calendarDate';
import DeleteRecordCard from '../shared/DeleteRecordCard';
import { useAction } from '../shared/useAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { TAX_RECORD_TEXTS } from './taxRecordTypes';
import type { TaxRecord } from '../../models/records/taxRecord';

const QUARTER_OPTIONS = ['April', 'June', 'September', 'January'].map(
  (month, index) => ({
    value: index + 1,
    label: `Quarter ${index + 1}`,
    description: `Due in ${month}`,
  }),
);

type Props = {
  /** Has no `id` when it is new. */
  record: Partial<TaxRecord> & Pick<TaxRecord, 'taxYear' | 'type'>;
};

export default function TaxRecordForm({ record }: Props) {
  const { id, type, taxYear } = record;
  const { name, hint } = TAX_RECORD_TEXTS[type];
  const formatter = useFormatter();
  const today = useToday();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createTaxRecordFormSchema(formatter, type)),
    defaultValues: {
      taxYear,
      amount: record.amount ? formatter.formatAmountInput(record.amount) : '',
      quarter: record.quarter ?? getCurrentQuarter(taxYear, today),
      paidDate: record.paidDate ?? today,
      description: record.description ?? '',
      clientId: record.clientId ?? null,
    },
  });
  const clientId = useWatch({ control, name: 'clientId' });
  const { data: clients = [] } = useListClientsQuery();
  const [saveTaxRecord] = useSaveTaxRecordMutation();
  const [deleteTaxRecord] = useDeleteTaxRecordMutation();
  const { run, isRunning } = useAction();
  const { leave } = useDiscardGuard(formState.isDirty);
  const yearOptions = [taxYear + 1, taxYear, taxYear - 1]
    .filter(year => year <= Math.max(getYear(today), taxYear))
    .map(year => ({ value: year, label: String(year) }));

  const handleSave = handleSubmit(fields =>
    run(() => saveTaxRecord({ ...fields, id }).unwrap(), {
      onSuccess: () => leave(),
    }),
  );

  return (
    <Screen
      variant="modal"
      title={`${id ? 'Edit' : 'New'} ${name}`}
      footer={
        <Button
          label={`Save ${name}`}
          isLoading={isRunning}
          onPress={handleSave}
        />
      }
    >
      <Section footnote={hint}>
        <Card>
          {type === 'form1099' && (
            <SelectField
              control={control}
              name="clientId"
              label="Client"
              options={[
                { value: null, label: 'Someone else' },
                ...clients.map(client => ({
                  value: client.id,
                  label: client.name,
                })),
              ]}
            />
          )}
          {type !== 'quarterlyPayment' && clientId === null && (
            <TextField
              control={control}
              name="description"
              label={type === 'form1099' ? 'Payer' : 'Equipment'}
            />
          )}
          <NumberField
            control={control}
            name="amount"
            label="Amount"
            prefix={formatter.currencySymbol}
            autoFocus={!id && type === 'quarterlyPayment'}
          />
          <SelectField
            control={control}
            name="taxYear"
            label="Tax year"
            options={yearOptions}
          />
          {type === 'quarterlyPayment' && (
            <>
              <SelectField
                control={control}
                name="quarter"
                label="Quarter"
                options={QUARTER_OPTIONS}
              />
              <DateField control={control} name="paidDate" label="Date paid" />
            </>
          )}
        </Card>
      </Section>
      {!!id && (
        <DeleteRecordCard
          name={name}
          recordKey={{ collection: 'taxRecords', id }}
          deleteRecord={deleteTaxRecord}
          onDeleted={() => leave()}
        />
      )}
    </Screen>
  );
}
