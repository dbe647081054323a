import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import Sheet from '../../components/Sheet';
import { createNameField } from '../../data/forms/fieldSchemas';
import { useRestoreRecordMutation } from '../../store/coreApi';
import {
  useDeleteGroupMutation,
  useSaveGroupMutation,
} from '../../store/groupsApi';
import { useAction } from '../shared/useAction';
import type { Group } from '../../models/records/group';

const formSchema = z.object({
  name: createNameField('Enter the group’s name.'),
});

type Props = {
  /** Has no `id` when it is new. */
  group: Partial<Group>;
  onClose: () => void;
};

export default function GroupSheet({
  group: { id, name = '' },
  onClose,
}: Props) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name },
  });
  const [saveGroup] = useSaveGroupMutation();
  const [deleteGroup] = useDeleteGroupMutation();
  const [restoreRecord] = useRestoreRecordMutation();
  const { run } = useAction();

  const handleSave = handleSubmit(fields =>
    run(() => saveGroup({ ...fields, id }).unwrap(), { onSuccess: onClose }),
  );

  const handleDelete = (groupId: string) =>
    run(() => deleteGroup(groupId).unwrap(), {
      successMessage: 'Group deleted. Its projects are kept.',
      undo: () => restoreRecord({ collection: 'groups', id: groupId }).unwrap(),
      onSuccess: onClose,
    });

  return (
    <Sheet isOpen title={id ? 'Edit group' : 'New group'} onClose={onClose}>
      <Card>
        <TextField control={control} name="name" label="Name" autoFocus={!id} />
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
