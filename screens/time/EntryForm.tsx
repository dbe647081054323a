import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import { useServices } from '../../context/useServices';
import { applyEntryValues, entryFormSchema } from '../../data/time/entryForm';
import { findShiftProblem } from '../../data/time/findShiftProblem';
import { useSaveEntryWithWorkDayMutation } from '../../store/entriesApi';
import DayTypeSuggestion from '../pay/DayTypeSuggestion';
import { useWorkDayChanges } from '../pay/useWorkDayChanges';
import WorkDayFields from '../pay/WorkDayFields';
import PerDiemSwitchRow from '../perDiem/PerDiemSwitchRow';
import { useAction } from '../shared/useAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useStoredValues } from '../shared/useStoredValues';
import BreaksCard from './BreaksCard';
import EntryActionsCard from './EntryActionsCard';
import EntryFooter from './EntryFooter';
import EntryNotice from './EntryNotice';
import EntryOptions from './EntryOptions';
import EntryPreviewCards from './EntryPreviewCards';
import ShiftCard from './ShiftCard';
import { useEntryDeletion } from './useEntryDeletion';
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
  const entry = applyEntryValues(base, values, clock.getUtcOffset);
  const problem = findShiftProblem(entry.shift);
  const day = { projectId: entry.projectId, workDate: entry.shift.workDate };
  const validEntry = problem ? undefined : entry;
  const isPricedByTerms = entry.isBillable && !entry.imported;
  const isReview = !!storedEntry?.needsReview;

  const [chosenChanges, setWorkDayChanges] = useWorkDayChanges(day);
  // Hidden fields must not reprice the date's other entries.
  const workDayChanges = isPricedByTerms ? chosenChanges : {};
  const isEdited = formState.isDirty || Object.keys(workDayChanges).length > 0;
  const [saveEntry] = useSaveEntryWithWorkDayMutation();
  const deleteEntry = useEntryDeletion();
  const { run, isRunning } = useAction();
  const { leave } = useDiscardGuard(isEdited);

  const handleChange = (fields: Partial<EntryValues>) =>
    setValues(fields, { shouldDirty: true });

  const handleSave = handleSubmit(({ notes }) =>
    run(
      () => saveEntry({ entry: { ...entry, notes }, workDayChanges }).unwrap(),
      {
        errorTitle: 'Couldn’t save the entry',
        onSuccess: () => leave(),
      },
    ),
  );

  const handleDelete = () => deleteEntry(base.id, () => leave());

  const storedTitle = isReview ? 'Review entry' : 'Edit entry';
  return (
    <Screen
      variant="modal"
      title={storedEntry ? storedTitle : 'New entry'}
      cancelLabel={isReview ? 'Later' : undefined}
      footer={
        <EntryFooter
          storedEntry={storedEntry}
          isSaving={isRunning}
          onSave={handleSave}
          onDelete={handleDelete}
        />
      }
    >
      {storedEntry && <EntryNotice entry={storedEntry} />}
      <EntryPreviewCards edit={{ entry, workDayChanges }} isValid={!problem} />
      {isPricedByTerms && !workDayChanges.dayType && (
        <DayTypeSuggestion
          {...day}
          entry={validEntry}
          onApply={dayType => setWorkDayChanges({ ...workDayChanges, dayType })}
        />
      )}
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
      {isPricedByTerms && (
        <WorkDayFields
          {...day}
          entry={validEntry}
          changes={workDayChanges}
          onChange={setWorkDayChanges}
        />
      )}
      <EntryOptions control={control} values={values} />
      {storedEntry && (
        <EntryActionsCard
          entry={storedEntry}
          isEdited={isEdited}
          onDelete={handleDelete}
        />
      )}
    </Screen>
  );
}
