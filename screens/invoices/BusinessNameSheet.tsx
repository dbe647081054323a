import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import Sheet from '../../components/Sheet';
import { businessFormSchema } from '../../data/invoices/forms/settingsForms';
import { useSettingsUpdate } from '../settings/useSettingsUpdate';

const schema = businessFormSchema.pick({ businessName: true });

export type BusinessNameSheetProps = {
  /** Resolves when the sending that waited for the name has ended. */
  onSaved: () => Promise<unknown>;
  onClose: () => void;
};

/** Stays open during `onSaved`: iOS presents no composer while a modal is closing. */
export default function BusinessNameSheet({
  onSaved,
  onClose,
}: BusinessNameSheetProps) {
  const updateSettings = useSettingsUpdate();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { businessName: '' },
  });
  const handleSave = handleSubmit(async fields => {
    if (await updateSettings(fields)) {
      await onSaved();
      onClose();
    }
  });

  return (
    <Sheet
      isOpen
      title="Who is this invoice from?"
      subtitle="The name goes at the top of this and later invoices."
      onClose={onClose}
    >
      <Card>
        <TextField
          control={control}
          name="businessName"
          label="Name"
          kind="name"
          placeholder="You or your business"
          autoFocus
          onSubmitEditing={() => handleSave()}
        />
      </Card>
      <Button
        label="Save and continue"
        isLoading={formState.isSubmitting}
        onPress={handleSave}
      />
    </Sheet>
  );
}
