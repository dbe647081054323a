import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import ActionRow from '../../components/ActionRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DateRow from '../../components/DateRow';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import TimeRow from '../../components/TimeRow';
import { useClockTick } from '../../context/useClockTick';
import { useServices } from '../../context/useServices';
import { ERROR_TEXTS } from '../../data/errors/errorTexts';
import { toShiftTimes } from '../../data/time/shiftTimes';
import { toRunningEntry } from '../../data/timer/timerEntries';
import {
  applyTimerValues,
  findTimerProblem,
  timerFormSchema,
  toTimerValues,
} from '../../data/timer/timerForm';
import {
  useDiscardTimerMutation,
  useEditTimerMutation,
  useResumeTimerMutation,
} from '../../store/timerApi';
import { MS_PER_MINUTE } from '../../utils/duration';
import { useWorkDayChanges } from '../pay/useWorkDayChanges';
import WorkDayFields from '../pay/WorkDayFields';
import { useAction } from '../shared/useAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useStoredValues } from '../shared/useStoredValues';
import BreaksCard from '../time/BreaksCard';
import ContinuationRow from '../time/ContinuationRow';
import type { TimerValues } from '../../data/timer/timerForm';
import type { ActiveTimer } from '../../models/activeTimer';

type Props = { timer: ActiveTimer };

export default function TimerForm({ timer }: Props) {
  const { clock, dialogs } = useServices();
  const storedValues = toTimerValues(timer, clock.getUtcOffset);
  const form = useForm({
    resolver: zodResolver(timerFormSchema),
    defaultValues: storedValues,
  });
  useStoredValues(form, storedValues);
  const { control, formState, handleSubmit, setValues } = form;
  const values = useWatch({ control, compute: (all: TimerValues) => all });
  const nowMs = useClockTick(MS_PER_MINUTE);
  const edited = applyTimerValues(timer, values, clock.getUtcOffset);
  const problem = findTimerProblem(timer, edited, nowMs);
  const entry = toRunningEntry(edited, nowMs, clock.getUtcOffset);
  const { endMinuteOfDay } = toShiftTimes(entry.shift, clock.getUtcOffset);
  const day = { projectId: timer.projectId, workDate: edited.workDate };

  const [workDayChanges, setWorkDayChanges] = useWorkDayChanges(day);
  const [editTimer] = useEditTimerMutation();
  const [discardTimer] = useDiscardTimerMutation();
  const [resumeTimer] = useResumeTimerMutation();
  const { run, isRunning } = useAction();
  const { leave } = useDiscardGuard(
    formState.isDirty || Object.keys(workDayChanges).length > 0,
  );

  const handleChange = (fields: Partial<TimerValues>) =>
    setValues(fields, { shouldDirty: true });

  const handleSave = handleSubmit(saved =>
    run(
      () =>
        editTimer({
          timerId: timer.id,
          values: saved,
          workDayChanges,
        }).unwrap(),
      {
        errorTitle: 'Couldn’t save the timer',
        onSuccess: () => leave(),
      },
    ),
  );

  const handleDiscard = async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard this timer?',
      message: 'It stops, and none of its time is saved.',
      confirmLabel: 'Discard timer',
      isDestructive: true,
    });
    if (isConfirmed) {
      await run(() => discardTimer(timer.id).unwrap(), {
        successMessage: 'Timer discarded',
        undo: () => resumeTimer(timer).unwrap(),
        onSuccess: () => leave(),
      });
    }
  };

  return (
    <Screen
      variant="modal"
      title="Edit timer"
      footer={
        <Button label="Save timer" isLoading={isRunning} onPress={handleSave} />
      }
    >
      <Card>
        <DateRow
          label="Date"
          value={values.date}
          onChange={date => handleChange({ date, isContinuation: false })}
        />
        <TimeRow
          label="Start"
          value={values.startMinuteOfDay}
          error={
            problem?.breakIndex === null ? ERROR_TEXTS[problem.code] : undefined
          }
          onChange={startMinuteOfDay => handleChange({ startMinuteOfDay })}
        />
        <ContinuationRow
          entry={entry}
          onChange={isContinuation => handleChange({ isContinuation })}
        />
      </Card>
      <BreaksCard
        times={{ ...values, endMinuteOfDay }}
        problem={problem}
        onChange={breaks => handleChange({ breaks })}
      />
      <Card>
        <TextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="What you’re working on"
          isMultiline
        />
      </Card>
      <WorkDayFields
        {...day}
        entry={problem ? undefined : entry}
        changes={workDayChanges}
        onChange={setWorkDayChanges}
      />
      <Card>
        <ActionRow
          label="Discard timer"
          icon="trash-2"
          isDestructive
          onPress={handleDiscard}
        />
      </Card>
    </Screen>
  );
}
