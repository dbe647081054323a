import { useWatch } from 'react-hook-form';
import Card from '../../components/Card';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import { NEW_RECORD_ID } from '../../data/projects/projectForm';
import { useProjectFields } from './useProjectFields';
import type { Option } from '../../components/types';

type NamedRecord = { id: string; name: string };

type Props = { clients: NamedRecord[]; groups: NamedRecord[]; isNew: boolean };

function toOption({ id, name }: NamedRecord): Option<string> {
  return { value: id, label: name };
}

export default function IdentityFields({ clients, groups, isNew }: Props) {
  const { control, setValues } = useProjectFields();
  const [clientId, groupId] = useWatch({
    control,
    name: ['clientId', 'groupId'],
  });
  const isNewClient = clientId === NEW_RECORD_ID;
  const isNewGroup = groupId === NEW_RECORD_ID;

  return (
    <Card>
      <TextField
        control={control}
        name="name"
        label="Project name"
        kind="name"
        placeholder="The job, show or contract"
        autoFocus={isNew}
      />
      {(clients.length > 0 || !isNewClient) && (
        <SelectField
          control={control}
          name="clientId"
          label="Client"
          placeholder={isNewClient ? 'New client' : 'Choose'}
          options={clients.map(toOption)}
          action={{
            label: 'New client',
            onPress: () => setValues({ clientId: NEW_RECORD_ID }),
          }}
        />
      )}
      {isNewClient && (
        <TextField
          control={control}
          name="newClientName"
          label="Client name"
          kind="name"
          placeholder="Who pays you"
          autoFocus={clients.length > 0}
        />
      )}
      <SelectField
        control={control}
        name="groupId"
        label="Group"
        placeholder={isNewGroup ? 'New group' : 'None'}
        options={[{ value: null, label: 'None' }, ...groups.map(toOption)]}
        action={{
          label: 'New group',
          onPress: () => setValues({ groupId: NEW_RECORD_ID }),
        }}
      />
      {isNewGroup && (
        <TextField
          control={control}
          name="newGroupName"
          label="Group name"
          placeholder="On set"
          kind="name"
          autoFocus
        />
      )}
    </Card>
  );
}
