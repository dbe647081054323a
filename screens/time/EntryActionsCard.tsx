import { StackActions, useNavigation } from '@react-navigation/native';
import ActionRow from '../../components/ActionRow';
import Card from '../../components/Card';
import { useRequireUnlock } from '../purchase/useRequireUnlock';
import type { TimeEntry } from '../../models/records/timeEntry';

type Props = {
  entry: TimeEntry;
  /** Disables the copies, which are made from the stored entry. */
  isEdited?: boolean;
  onDelete?: () => void;
};

export default function EntryActionsCard({
  entry,
  isEdited = false,
  onDelete,
}: Props) {
  const navigation = useNavigation();
  const requireUnlock = useRequireUnlock();
  const copy = { projectId: entry.projectId, copiedEntryId: entry.id };

  const handleDuplicate = () =>
    requireUnlock(() =>
      navigation.dispatch(StackActions.replace('EntryEdit', copy)),
    );

  return (
    <Card>
      {!entry.needsReview && (
        <>
          <ActionRow
            label="Duplicate"
            icon="copy"
            isDisabled={isEdited}
            onPress={handleDuplicate}
          />
          <ActionRow
            label="Save as template"
            icon="bookmark"
            isDisabled={isEdited}
            onPress={() => navigation.navigate('TemplateEdit', copy)}
          />
        </>
      )}
      {onDelete && (
        <ActionRow
          label="Delete entry"
          icon="trash-2"
          isDestructive
          onPress={onDelete}
        />
      )}
    </Card>
  );
}
