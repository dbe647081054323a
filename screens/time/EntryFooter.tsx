import Button from '../../components/Button';
import Columns from '../../components/Columns';
import type { TimeEntry } from '../../models/records/timeEntry';

type Props = {
  storedEntry?: TimeEntry;
  isSaving: boolean;
  onSave: () => void;
  onDelete: () => void;
};

/** A recovered timer often duplicates the timer that kept running, so it also pins Delete. */
export default function EntryFooter({
  storedEntry,
  isSaving,
  onSave,
  onDelete,
}: Props) {
  const isReview = !!storedEntry?.needsReview;

  return (
    <Columns weights={[2, 3]}>
      {isReview && storedEntry.source === 'recoveredTimer' && (
        <Button label="Delete" variant="destructive" onPress={onDelete} />
      )}
      <Button
        label={isReview ? 'Confirm entry' : 'Save entry'}
        isLoading={isSaving}
        onPress={onSave}
      />
    </Columns>
  );
}
