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
  getTaxRecordFormValues,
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
import { useStoredValues } from '../shared/useStoredValues';
import type { TaxRecordDraft } from '../../data/tax/taxForms';

const US_DUE_MONTHS = ['April', 'June', 'September', 'January'];

type Props = { record: TaxRecordDraft };

export default function TaxRecordForm({ record }: Props) {
  const { id, type, taxYear } = record;
  const { name, hint } = TAX_RECORD_TEXTS[type];
  const formatter = useFormatter();
  const today = useToday();
  const initialValues = getTaxRecordFormValues(formatter, record, today);
  const form = useForm({
    resolver: zodResolver(createTaxRecordFormSchema(formatter, type)),
    defaultValues: initialValues,
  });
  useStoredValues(form, id ? initialValues : null);
  const { control, formState, handleSubmit } = form;
  const clientId = useWatch({ control, name: 'clientId' });
  const { data: clients = [] } = useListClientsQuery();
  const [saveTaxRecord] = useSaveTaxRecordMutation();
  const [deleteTaxRecord] = useDeleteTaxRecordMutation();
  const { run, isRunning } = useAction();
  const { leave } = useDiscardGuard(formState.isDirty);
  const quarterOptions = US_DUE_MONTHS.map((month, index) => ({
    value: index + 1,
    label: `Quarter ${index + 1}`,
    description: formatter.currency === 'USD' ? `Due in ${month}` : undefined,
  }));
  const yearOptions = [taxYear + 1, taxYear, taxYear - 1]
    .filter(year => year <= Math.max(getYear(today), taxYear))
    .map(year => ({ value: year, label: String(year) }));

  const handleSave = handleSubmit(fields =>
    run(() => saveTaxRecord({ ...fields, id }).unwrap(), {
      errorTitle: `Couldn’t save the ${name}`,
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
              placeholder={
                type === 'form1099' ? 'Who sent it' : 'What you bought'
              }
            />
          )}
          <NumberField
            control={control}
            name="amount"
            label="Amount"
            prefix={formatter.currencySymbol}
            autoFocus={!record.amount && type === 'quarterlyPayment'}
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
                options={quarterOptions}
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
