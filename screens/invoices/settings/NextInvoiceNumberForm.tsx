import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import NumberField from '../../../components/form/NumberField';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import { showToast } from '../../../components/showToast';
import { useFormatter } from '../../../context/useFormatter';
import { getErrorText } from '../../../data/errors/getErrorText';
import { createNextNumberFormSchema } from '../../../data/invoices/forms/settingsForms';
import { useSetNextInvoiceNumberMutation } from '../../../store/invoicesApi';
import { useDiscardGuard } from '../../shared/useDiscardGuard';

type Props = { initialNumber: number };

export default function NextInvoiceNumberForm({ initialNumber }: Props) {
  const formatter = useFormatter();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(createNextNumberFormSchema(formatter)),
    defaultValues: { number: String(initialNumber) },
  });
  const [setNextInvoiceNumber] = useSetNextInvoiceNumberMutation();
  const { leave } = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(async ({ number }) => {
    const { error } = await setNextInvoiceNumber(number);
    if (error) {
      setError('number', { message: getErrorText(error) });
    } else {
      showToast(`Your next invoice is number ${number}`);
      leave();
    }
  });

  return (
    <Screen
      variant="pushed"
      title="Next invoice number"
      footer={
        <Button
          label="Save number"
          isLoading={formState.isSubmitting}
          onPress={handleSave}
        />
      }
    >
      <Section footnote="You can raise it, or lower it to a number that no invoice has. Counting goes on from there and skips the numbers in use. A void invoice keeps its number.">
        <Card>
          <NumberField
            control={control}
            name="number"
            label="Next number"
            kind="integer"
            autoFocus
          />
        </Card>
      </Section>
    </Screen>
  );
}
