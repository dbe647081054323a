import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import NumberField from '../../../components/form/NumberField';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import { useFormatter } from '../../../context/useFormatter';
import { useSettings } from '../../../context/useSettings';
import { formatPercentInput } from '../../../data/invoices/forms/fields';
import { createDefaultsFormSchema } from '../../../data/invoices/forms/settingsForms';
import { useSettingsUpdate } from '../../settings/useSettingsUpdate';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { useStoredValues } from '../../shared/useStoredValues';
import ReminderDaysPicker from '../ReminderDaysPicker';

export default function InvoiceDefaultsScreen() {
  const formatter = useFormatter();
  const settings = useSettings();
  const storedValues = {
    defaultReminderDays: settings.defaultReminderDays,
    defaultSalesTaxThousandths: formatPercentInput(
      formatter,
      settings.defaultSalesTaxThousandths,
    ),
  };
  const form = useForm({
    resolver: zodResolver(createDefaultsFormSchema(formatter)),
    defaultValues: storedValues,
  });
  useStoredValues(form, storedValues);
  const { control, formState, handleSubmit } = form;
  const { field } = useController({ control, name: 'defaultReminderDays' });
  const updateSettings = useSettingsUpdate();
  const { leave } = useDiscardGuard(formState.isDirty);
  const handleSave = handleSubmit(fields =>
    updateSettings(fields, () => leave()),
  );

  return (
    <Screen
      variant="pushed"
      title="Reminders and tax"
      footer={<Button label="Save defaults" onPress={handleSave} />}
    >
      <Section title="Payment reminders">
        <ReminderDaysPicker value={field.value} onChange={field.onChange} />
      </Section>
      <Section footnote="New invoices start with these. You can change both on each invoice.">
        <Card>
          <NumberField
            control={control}
            name="defaultSalesTaxThousandths"
            label="Sales tax"
            description="Leave empty if you charge none"
            placeholder="0"
            suffix="%"
          />
        </Card>
      </Section>
    </Screen>
  );
}
