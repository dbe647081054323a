import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import ActionRow from '../../components/ActionRow';
import Card from '../../components/Card';
import FieldError from '../../components/FieldError';
import OptionRow from '../../components/OptionRow';
import Section from '../../components/Section';
import { useFormatter } from '../../context/useFormatter';
import { formatTemplateTimes } from '../../data/time/templates';
import { useListTemplatesQuery } from '../../store/templatesApi';
import type { RecurrenceValues } from '../../data/time/recurrenceForm';

type Props = { control: Control<RecurrenceValues>; projectId: string };

export default function TemplateField({ control, projectId }: Props) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { field, fieldState } = useController({ control, name: 'templateId' });
  const { data: templates } = useListTemplatesQuery(projectId);
  const { onChange } = field;
  const previousTemplatesRef = useRef(templates);

  // Selects a template that is created from this form.
  useEffect(() => {
    const previousIds = previousTemplatesRef.current?.map(({ id }) => id);
    const created =
      previousIds && templates?.find(({ id }) => !previousIds.includes(id));
    previousTemplatesRef.current = templates;
    if (created) {
      onChange(created.id);
    }
  }, [templates, onChange]);

  return (
    <Section title="Hours">
      <Card>
        {templates?.map(template => (
          <OptionRow
            key={template.id}
            label={template.name}
            description={formatTemplateTimes(formatter, template)}
            isSelected={template.id === field.value}
            onPress={() => onChange(template.id)}
          />
        ))}
        <ActionRow
          label="New template"
          icon="plus"
          onPress={() => navigation.navigate('TemplateEdit', { projectId })}
        />
      </Card>
      {!!fieldState.error?.message && (
        <FieldError message={fieldState.error.message} />
      )}
    </Section>
  );
}
