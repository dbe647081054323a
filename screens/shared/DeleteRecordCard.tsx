import ActionRow from '../../components/ActionRow';
import Card from '../../components/Card';
import { useRecordDeletion } from './useRecordDeletion';
import type { RecordDeletion } from './useRecordDeletion';

/** The last card of an edit form. */
export default function DeleteRecordCard({
  name,
  ...deletion
}: RecordDeletion) {
  const runDeletion = useRecordDeletion();

  return (
    <Card>
      <ActionRow
        label={`Delete ${name}`}
        icon="trash-2"
        isDestructive
        onPress={() => runDeletion({ name, ...deletion })}
      />
    </Card>
  );
}
