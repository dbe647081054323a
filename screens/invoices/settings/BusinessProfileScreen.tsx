import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import TextField from '../../../components/form/TextField';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import { useSettings } from '../../../context/useSettings';
import { businessFormSchema } from '../../../data/invoices/forms/settingsForms';
import { useSettingsUpdate } from '../../settings/useSettingsUpdate';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { useStoredValues } from '../../shared/useStoredValues';
import LogoRow from './LogoRow';

export default function BusinessProfileScreen() {
  const settings = useSettings();
  const form = useForm({
    resolver: zodResolver(businessFormSchema),
    defaultValues: settings,
  });
  useStoredValues(form, settings);
  const { control, formState, handleSubmit } = form;
  const updateSettings = useSettingsUpdate();
  const { leave } = useDiscardGuard(formState.isDirty);
  const handleSave = handleSubmit(fields =>
    updateSettings(fields, () => leave()),
  );

  return (
    <Screen
      variant="pushed"
      title="Business profile"
      footer={<Button label="Save profile" onPress={handleSave} />}
    >
      <Card>
        <LogoRow />
      </Card>
      <Card>
        <TextField
          control={control}
          name="businessName"
          label="Name"
          kind="name"
          placeholder="You or your business"
        />
        <TextField
          control={control}
          name="businessEmail"
          label="Email"
          kind="email"
          placeholder="Optional"
        />
        <TextField
          control={control}
          name="businessPhone"
          label="Phone"
          kind="phone"
          placeholder="Optional"
        />
        <TextField
          control={control}
          name="businessAddress"
          label="Address"
          placeholder="Optional"
          isMultiline
        />
        <TextField
          control={control}
          name="businessTaxId"
          label="Tax ID"
          kind="code"
          placeholder="EIN or VAT number, if clients need it"
        />
      </Card>
      <Section footnote="Invoices that you have already sent keep the details that they were sent with.">
        <Card>
          <TextField
            control={control}
            name="paymentInstructions"
            label="How to pay"
            placeholder="Bank details, or who to make checks out to"
            isMultiline
          />
        </Card>
      </Section>
    </Screen>
  );
}
