import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import { useServices } from '../../context/useServices';
import { applyEntryValues, entryFormSchema } from '../../data/time/entryForm';
import { findShiftProblem } from '../../data/time/findShiftProblem';
import { explainReview } from '../../data/time/shiftTexts';
import { useSaveTimeEntryMutation } from '../../store/entriesApi';
import WorkDayOptions from '../pay/WorkDayOptions';
import PerDiemSwitchRow from '../perDiem/PerDiemSwitchRow';
import { useAction } from '../shared/useAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import BreaksCard from './BreaksCard';
import EntryActionsCard from './EntryActionsCard';
import EntryOptions from './EntryOptions';
import EntryPreviewCards from './EntryPreviewCards';
import ShiftCard from './ShiftCard';
import { useEntryDeletion } from './useEntryDeletion';
import { useStoredValues } from '../shared/useStoredValues';
import type { EntryBase, EntryValues } from '../../data/time/entryForm';
import type { TimeEntry } from '../../models/records/timeEntry';

type Props = {
  base: EntryBase;
  storedEntry?: TimeEntry;
  initialValues: EntryValues;
};

export default function EntryForm({ base, storedEntry, initialValues }: Props) {
  const { clock } = useServices();
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: initialValues,
  });
  useStoredValues(form, storedEntry ? initialValues : null);
  const { control, formState, handleSubmit, setValues } = form;
  // Without the notes, so that typing them does not price the entry again.
  const values = useWatch({
    control,
    compute: (all: EntryValues) => ({ ...all, notes: '' }),
  });
  const [saveTimeEntry] = useSaveTimeEntryMutation();
  const deleteEntry = useEntryDeletion();
  const { run, isRunning } = useAction();
  const { leave } = useDiscardGuard(formState.isDirty);

  const entry = applyEntryValues(base, values, clock.getUtcOffset);
  const problem = findShiftProblem(entry.shift);
  const day = { projectId: entry.projectId, workDate: entry.shift.workDate };
  const review = storedEntry?.needsReview ? explainReview(storedEntry) : null;

  const handleChange = (fields: Partial<EntryValues>) =>
    setValues(fields, { shouldDirty: true });

  const handleSave = handleSubmit(({ notes }) =>
    run(() => saveTimeEntry({ ...entry, notes }).unwrap(), {
      errorTitle: 'Couldn’t save the entry',
      onSuccess: () => leave(),
    }),
  );

  const storedTitle = review ? 'Review entry' : 'Edit entry';
  return (
    <Screen
      variant="modal"
      title={storedEntry ? storedTitle : 'New entry'}
      cancelLabel={review ? 'Later' : undefined}
      footer={
        <Button
          label={review ? 'Confirm entry' : 'Save entry'}
          isLoading={isRunning}
          onPress={handleSave}
        />
      }
    >
      {review && <Banner tone="warning" {...review} />}
      <EntryPreviewCards entry={entry} isValid={!problem} />
      <ShiftCard
        entry={entry}
        values={values}
        problem={problem}
        onChange={handleChange}
      />
      <BreaksCard
        times={values}
        problem={problem}
        onChange={breaks => handleChange({ breaks })}
      />
      <Card>
        <PerDiemSwitchRow
          {...day}
          value={values.hasPerDiem}
          onChange={hasPerDiem => handleChange({ hasPerDiem })}
        />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="What you worked on"
          isMultiline
        />
      </Card>
      {!entry.imported && (
        <WorkDayOptions {...day} entry={problem ? undefined : entry} />
      )}
      <EntryOptions control={control} values={values} />
      {storedEntry && (
        <EntryActionsCard
          entry={storedEntry}
          isEdited={formState.isDirty}
          onDelete={() => deleteEntry(storedEntry.id, () => leave())}
        />
      )}
    </Screen>
  );
}
