import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import ActionRow from '../../components/ActionRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import NumberField from '../../components/form/NumberField';
import SwitchField from '../../components/form/SwitchField';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import { useFormatter } from '../../context/useFormatter';
import {
  createClientFormSchema,
  getClientFormValues,
} from '../../data/clients/clientForm';
import {
  useDeleteClientMutation,
  useSaveClientMutation,
} from '../../store/clientsApi';
import { useRestoreRecordMutation } from '../../store/coreApi';
import { useAction } from '../shared/useAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import type { Client } from '../../models/records/client';

type Props = { client: Client | null };

export default function ClientForm({ client }: Props) {
  const formatter = useFormatter();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createClientFormSchema(formatter)),
    defaultValues: getClientFormValues(client),
  });
  const [saveClient] = useSaveClientMutation();
  const [deleteClient] = useDeleteClientMutation();
  const [restoreRecord] = useRestoreRecordMutation();
  const { run, isRunning } = useAction();
  const { leave } = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(fields =>
    run(() => saveClient({ ...fields, id: client?.id }).unwrap(), {
      onSuccess: () => leave(),
    }),
  );

  const handleDelete = (id: string) =>
    run(() => deleteClient(id).unwrap(), {
      successMessage: 'Client deleted',
      undo: () => restoreRecord({ collection: 'clients', id }).unwrap(),
      onSuccess: () => leave(),
    });

  return (
    <Screen
      variant="modal"
      title={client ? 'Edit client' : 'New client'}
      footer={
        <Button
          label="Save client"
          isLoading={isRunning}
          onPress={handleSave}
        />
      }
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          kind="name"
          placeholder="Company or person"
          autoFocus={!client}
        />
        <TextField
          control={control}
          name="email"
          label="Email"
          kind="email"
          placeholder="Where invoices go"
        />
        <TextField
          control={control}
          name="address"
          label="Address"
          placeholder="Printed on invoices"
          isMultiline
        />
      </Card>
      <Card>
        <NumberField
          control={control}
          name="defaultTermsDays"
          label="Payment due in"
          description="0 means due on receipt"
          kind="integer"
          suffix="days"
        />
      </Card>
      {client && (
        <Card>
          <SwitchField
            control={control}
            name="isArchived"
            label="Archived"
            description="Not offered for new projects"
          />
          <ActionRow
            label="Delete client"
            icon="trash-2"
            isDestructive
            onPress={() => handleDelete(client.id)}
          />
        </Card>
      )}
    </Screen>
  );
}
