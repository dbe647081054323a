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
import SelectRow from '../../components/SelectRow';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { listDueDates } from '../../data/tax/dueDates';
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
import { useRecordId } from '../shared/useRecordId';
import { useStoredValues } from '../shared/useStoredValues';
import { FORM_1099_HINTS, TAX_RECORD_TEXTS } from './taxRecordTexts';
import type { TaxRecordDraft } from '../../data/tax/taxForms';

const US_DUE_MONTHS = ['April', 'June', 'September', 'January'];

type Props = { record: TaxRecordDraft };

export default function TaxRecordForm({ record }: Props) {
  const { id, type, taxYear } = record;
  const { name, hint } = TAX_RECORD_TEXTS[type];
  const formatter = useFormatter();
  const today = useToday();
  const isUsd = formatter.currency === 'USD';
  const initialValues = getTaxRecordFormValues(formatter, record, today);
  const form = useForm({
    resolver: zodResolver(createTaxRecordFormSchema(formatter, type)),
    defaultValues: initialValues,
  });
  useStoredValues(form, id ? initialValues : null);
  const { control, formState, handleSubmit, setValue } = form;
  const [clientId, selectedYear, quarter, paidDate] = useWatch({
    control,
    name: ['clientId', 'taxYear', 'quarter', 'paidDate'],
  });
  const { data: clients = [] } = useListClientsQuery();
  const [saveTaxRecord] = useSaveTaxRecordMutation();
  const [deleteTaxRecord] = useDeleteTaxRecordMutation();
  const { run, isRunning } = useAction();
  const recordId = useRecordId(id);
  const { leave } = useDiscardGuard(formState.isDirty);
  const quarterOptions = US_DUE_MONTHS.map((month, index) => ({
    value: index + 1,
    label: `Quarter ${index + 1}`,
    description: isUsd ? `Due in ${month}` : undefined,
  }));
  const yearOptions = [taxYear + 1, taxYear, taxYear - 1]
    .filter(year => year <= Math.max(getYear(today), taxYear))
    .map(year => ({ value: year, label: String(year) }));

  // A past quarter was most likely paid on its due date. A chosen date stays.
  const getLikelyDate = (paidQuarter: number) => {
    const dueDate = listDueDates(selectedYear)[paidQuarter - 1];
    return isUsd && dueDate && dueDate < today ? dueDate : today;
  };
  const handleQuarterChange = (newQuarter: number) => {
    if (!id && [today, getLikelyDate(quarter)].includes(paidDate)) {
      setValue('paidDate', getLikelyDate(newQuarter), { shouldDirty: true });
    }
    setValue('quarter', newQuarter, { shouldDirty: true });
  };

  const handleSave = handleSubmit(fields =>
    run(() => saveTaxRecord({ ...fields, id: recordId }).unwrap(), {
      successMessage: `Saved for tax year ${fields.taxYear}`,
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
      <Section
        footnote={
          type === 'form1099'
            ? FORM_1099_HINTS[clientId ? 'linked' : 'unlinked']
            : hint
        }
      >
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
              <SelectRow
                label="Quarter"
                options={quarterOptions}
                value={quarter}
                onChange={handleQuarterChange}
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
