import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DateField from '../../components/form/DateField';
import NumberField from '../../components/form/NumberField';
import Sheet from '../../components/Sheet';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { createRateFormSchema } from '../../data/mileage/tripForm';
import { useDiscardConfirmation } from '../shared/useDiscardConfirmation';
import { useRateTableActions } from './useRateTableActions';
import type { MileageRate } from '../../models/records/mileageRate';

type Props = {
  /** `null` for a new rate. */
  rate: MileageRate | null;
  rates: MileageRate[];
  onClose: () => void;
};

export default function MileageRateSheet({
  rate,
  rates,
  onClose,
}: Props): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const { saveRate, deleteRate } = useRateTableActions(onClose);
  const otherRates = rates.filter(({ id }) => id !== rate?.id);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      effectiveFrom: rate?.effectiveFrom ?? today,
      ratePerMile: rate ? formatter.formatRateInput(rate.ratePerMile) : '',
    },
    resolver: zodResolver(createRateFormSchema(formatter, otherRates)),
  });
  const confirmAndClose = useDiscardConfirmation(formState.isDirty, onClose);

  return (
    <Sheet
      isOpen
      title={rate ? 'Mileage rate' : 'New mileage rate'}
      isPanDownDisabled={formState.isDirty}
      onClose={confirmAndClose}
    >
      <Card>
        <NumberField
          control={control}
          name="ratePerMile"
          label="Rate per mile"
          prefix={formatter.currencySymbol}
        />
        <DateField control={control} name="effectiveFrom" label="Starts on" />
      </Card>
      <Button
        label="Save rate"
        onPress={handleSubmit(fields => saveRate({ id: rate?.id, ...fields }))}
      />
      {rate && (
        <Button
          variant="destructive"
          label="Delete rate"
          onPress={() => deleteRate(rate.id)}
        />
      )}
    </Sheet>
  );
}
