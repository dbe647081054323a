import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import TimeField from '../../components/form/TimeField';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import TimeRow from '../../components/TimeRow';
import { ERROR_TEXTS } from '../../data/errors/errorTexts';
import { formatDuration } from '../../data/format/text';
import { getPaidMinutes } from '../../data/pay/getPaidMinutes';
import { findShiftProblem } from '../../data/time/findShiftProblem';
import { templateFormSchema, toUtcShift } from '../../data/time/templates';
import {
  useDeleteTemplateMutation,
  useSaveTemplateMutation,
} from '../../store/templatesApi';
import DeleteRecordCard from '../shared/DeleteRecordCard';
import { useAction } from '../shared/useAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useStoredValues } from '../shared/useStoredValues';
import BreaksCard from '../time/BreaksCard';
import type { TemplateValues } from '../../data/time/templates';

type Props = {
  projectId: string;
  templateId?: string;
  initialValues: TemplateValues;
};

export default function TemplateForm({
  projectId,
  templateId,
  initialValues,
}: Props) {
  const form = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: initialValues,
  });
  useStoredValues(form, templateId ? initialValues : null);
  const { control, formState, handleSubmit, setValues } = form;
  const values = useWatch({ control, compute: (all: TemplateValues) => all });
  const [saveTemplate] = useSaveTemplateMutation();
  const [deleteTemplate] = useDeleteTemplateMutation();
  const { run, isRunning } = useAction();
  const { leave } = useDiscardGuard(formState.isDirty);

  const shift = toUtcShift(values);
  const problem = findShiftProblem(shift);
  const paidTime = formatDuration(
    getPaidMinutes({ shift, roundingMinutes: 0 }),
  );

  const handleChange = (fields: Partial<TemplateValues>) =>
    setValues(fields, { shouldDirty: true });

  const handleSave = handleSubmit(saved =>
    run(() => saveTemplate({ ...saved, id: templateId, projectId }).unwrap(), {
      successMessage: 'Template saved',
      errorTitle: 'Couldn’t save the template',
      onSuccess: () => leave(),
    }),
  );

  return (
    <Screen
      variant="modal"
      title={templateId ? 'Edit template' : 'New template'}
      footer={
        <Button
          label="Save template"
          isLoading={isRunning}
          onPress={handleSave}
        />
      }
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Shoot day"
          autoFocus={!templateId}
        />
        <TimeField control={control} name="startMinuteOfDay" label="Start" />
        <TimeRow
          label="End"
          description={
            values.endMinuteOfDay < values.startMinuteOfDay
              ? 'Next day'
              : undefined
          }
          value={values.endMinuteOfDay}
          error={
            problem?.breakIndex === null ? ERROR_TEXTS[problem.code] : undefined
          }
          onChange={endMinuteOfDay => handleChange({ endMinuteOfDay })}
        />
      </Card>
      <Section
        footnote={problem ? undefined : `${paidTime} of work, before rounding.`}
      >
        <BreaksCard
          times={values}
          problem={problem}
          maximumCount={1}
          onChange={breaks => handleChange({ breaks })}
        />
      </Section>
      {!!templateId && (
        <DeleteRecordCard
          name="template"
          recordKey={{ collection: 'templates', id: templateId }}
          deleteRecord={deleteTemplate}
          onDeleted={() => leave()}
        />
      )}
    </Screen>
  );
}
