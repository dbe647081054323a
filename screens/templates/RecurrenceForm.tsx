import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DateField from '../../components/form/DateField';
import SegmentedField from '../../components/form/SegmentedField';
import SwitchField from '../../components/form/SwitchField';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import {
  createRecurrenceFormSchema,
  explainSchedule,
  toRecurrenceValues,
  toSchedule,
} from '../../data/time/recurrenceForm';
import {
  useDeleteRecurrenceMutation,
  useSaveRecurrenceMutation,
} from '../../store/templatesApi';
import DeleteRecordCard from '../shared/DeleteRecordCard';
import { useAction } from '../shared/useAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useStoredValues } from '../shared/useStoredValues';
import TemplateField from './TemplateField';
import WeekdaysField from './WeekdaysField';
import type { RecurrenceValues } from '../../data/time/recurrenceForm';
import type { Recurrence } from '../../models/records/recurrence';

const RULE_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Weekdays' },
  { value: 'weekly', label: 'Weekly' },
];

type Props = {
  projectId: string;
  recurrence: Recurrence | null;
  defaultTemplateId?: string;
};

export default function RecurrenceForm({
  projectId,
  recurrence,
  defaultTemplateId = '',
}: Props) {
  const formatter = useFormatter();
  const today = useToday();
  const initialValues = toRecurrenceValues(
    recurrence,
    defaultTemplateId,
    today,
  );
  const form = useForm({
    resolver: zodResolver(createRecurrenceFormSchema(today)),
    defaultValues: initialValues,
  });
  useStoredValues(form, recurrence && initialValues);
  const { control, formState, handleSubmit } = form;
  const values = useWatch({ control, compute: (all: RecurrenceValues) => all });
  const [saveRecurrence] = useSaveRecurrenceMutation();
  const [deleteRecurrence] = useDeleteRecurrenceMutation();
  const { run, isRunning } = useAction();
  const { leave } = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(saved =>
    run(
      () =>
        saveRecurrence({
          ...toSchedule(saved),
          id: recurrence?.id,
          templateId: saved.templateId,
        }).unwrap(),
      { errorTitle: 'Couldn’t save this', onSuccess: () => leave() },
    ),
  );

  return (
    <Screen
      variant="modal"
      title="Recurring entry"
      footer={
        <Button
          label="Save recurring entry"
          isLoading={isRunning}
          onPress={handleSave}
        />
      }
    >
      <TemplateField control={control} projectId={projectId} />
      <Section
        title="Repeats"
        footnote={explainSchedule(formatter, toSchedule(values), today)}
      >
        <Card>
          <SegmentedField
            control={control}
            name="rule"
            label="Repeats"
            options={RULE_OPTIONS}
            isLabelHidden
          />
          {values.rule === 'weekly' && <WeekdaysField control={control} />}
          {values.lastGenerated ? (
            <Row
              title="Started"
              detail={formatter.formatDate(values.startDate, 'full')}
            />
          ) : (
            <DateField control={control} name="startDate" label="First day" />
          )}
          <SwitchField control={control} name="hasEnd" label="Ends" />
          {values.hasEnd && (
            <DateField control={control} name="until" label="Last day" />
          )}
        </Card>
      </Section>
      {recurrence && (
        <DeleteRecordCard
          name="recurring entry"
          recordKey={{ collection: 'recurrences', id: recurrence.id }}
          deleteRecord={deleteRecurrence}
          onDeleted={() => leave()}
        />
      )}
    </Screen>
  );
}
