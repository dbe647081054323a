import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import NumberField from '../../components/form/NumberField';
import SwitchField from '../../components/form/SwitchField';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useFormatter } from '../../context/useFormatter';
import {
  createClientFormSchema,
  getClientFormValues,
} from '../../data/clients/clientForm';
import { ERROR_TEXTS } from '../../data/errors/errorTexts';
import {
  useDeleteClientMutation,
  useHasClientRecordsQuery,
  useListClientsQuery,
  useSaveClientMutation,
} from '../../store/clientsApi';
import DeleteRecordCard from '../shared/DeleteRecordCard';
import { useAction } from '../shared/useAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useStoredValues } from '../shared/useStoredValues';
import type { Client } from '../../models/records/client';

type Props = { client: Client | null };

export default function ClientForm({ client }: Props) {
  const formatter = useFormatter();
  const { data: clients = [] } = useListClientsQuery();
  const storedValues = getClientFormValues(client);
  const form = useForm({
    resolver: zodResolver(
      createClientFormSchema(formatter, clients, client?.name),
    ),
    defaultValues: storedValues,
  });
  useStoredValues(form, storedValues);
  const { control, formState, handleSubmit } = form;
  const { data: hasRecords } = useHasClientRecordsQuery(
    client?.id ?? skipToken,
  );
  const [saveClient] = useSaveClientMutation();
  const [deleteClient] = useDeleteClientMutation();
  const { run, isRunning } = useAction();
  const { leave } = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(fields =>
    run(() => saveClient({ ...fields, id: client?.id }).unwrap(), {
      errorTitle: 'Couldn’t save the client',
      onSuccess: () => leave(),
    }),
  );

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
        <Section
          footnote={hasRecords ? ERROR_TEXTS.clientHasRecords : undefined}
        >
          <Card>
            <SwitchField
              control={control}
              name="isArchived"
              label="Archived"
              description="Not offered for new projects"
            />
          </Card>
        </Section>
      )}
      {client && hasRecords === false && (
        <DeleteRecordCard
          name="client"
          recordKey={{ collection: 'clients', id: client.id }}
          deleteRecord={deleteClient}
          onDeleted={() => leave()}
        />
      )}
    </Screen>
  );
}
