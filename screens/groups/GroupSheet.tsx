import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import Sheet from '../../components/Sheet';
import { createUniqueNameField } from '../../data/forms/fieldSchemas';
import {
  useDeleteGroupMutation,
  useListGroupsQuery,
  useSaveGroupMutation,
} from '../../store/groupsApi';
import { useAction } from '../shared/useAction';
import { useRecordDeletion } from '../shared/useRecordDeletion';
import type { Group } from '../../models/records/group';

type Props = {
  /** Has no `id` when it is new. */
  group: Partial<Group>;
  onClose: () => void;
};

export default function GroupSheet({
  group: { id, name = '' },
  onClose,
}: Props) {
  const { data: groups = [] } = useListGroupsQuery();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ name: createUniqueNameField('group', groups, name) }),
    ),
    defaultValues: { name },
  });
  const [saveGroup] = useSaveGroupMutation();
  const [deleteGroup] = useDeleteGroupMutation();
  const runDeletion = useRecordDeletion();
  const { run } = useAction();

  const handleSave = handleSubmit(fields =>
    run(() => saveGroup({ ...fields, id }).unwrap(), { onSuccess: onClose }),
  );

  const handleDelete = (groupId: string) =>
    runDeletion({
      name: 'group',
      recordKey: { collection: 'groups', id: groupId },
      deleteRecord: deleteGroup,
      onDeleted: onClose,
    });

  return (
    <Sheet
      isOpen
      title={id ? 'Edit group' : 'New group'}
      subtitle={id && 'Deleting a group keeps its projects.'}
      onClose={onClose}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="On set"
          autoFocus={!id}
        />
      </Card>
      <Button label="Save group" onPress={handleSave} />
      {!!id && (
        <Button
          variant="destructive"
          label="Delete group"
          onPress={() => handleDelete(id)}
        />
      )}
    </Sheet>
  );
}
