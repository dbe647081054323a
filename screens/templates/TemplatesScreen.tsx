import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SwipeableRow from '../../components/SwipeableRow';
import { useFormatter } from '../../context/useFormatter';
import { formatTemplateTimes } from '../../data/time/templates';
import {
  useDeleteTemplateMutation,
  useListTemplatesQuery,
} from '../../store/templatesApi';
import { useRequireUnlock } from '../purchase/useRequireUnlock';
import QueryView from '../shared/QueryView';
import { useProjectScopedQuery } from '../shared/useProjectScopedQuery';
import { useRecordDeletion } from '../shared/useRecordDeletion';
import type { Template } from '../../models/records/template';
import type { ScreenProps } from '../../models/routes/routes';

export default function TemplatesScreen({
  navigation,
  route,
}: ScreenProps<'Templates'>) {
  const { projectId } = route.params;
  const formatter = useFormatter();
  const requireUnlock = useRequireUnlock();
  const [deleteTemplate] = useDeleteTemplateMutation();
  const runDeletion = useRecordDeletion();
  const query = useProjectScopedQuery(
    projectId,
    useListTemplatesQuery(projectId),
  );
  const createAction = {
    label: 'New template',
    icon: 'plus',
    onPress: () => navigation.navigate('TemplateEdit', { projectId }),
  } as const;

  const renderRow = (template: Template) => {
    const params = { projectId, templateId: template.id };
    const handleUse = () => {
      // Saving the entry then returns to the project, where it is listed.
      navigation.goBack();
      navigation.navigate('EntryEdit', params);
    };
    return (
      <SwipeableRow
        key={template.id}
        actions={[
          {
            label: 'Delete',
            icon: 'trash-2',
            isDestructive: true,
            onPress: () =>
              runDeletion({
                name: 'template',
                recordKey: { collection: 'templates', id: template.id },
                deleteRecord: deleteTemplate,
              }),
          },
        ]}
      >
        <Row
          title={template.name}
          subtitle={formatTemplateTimes(formatter, template)}
          trailing={
            <IconButton
              icon="edit-2"
              accessibilityLabel={`Edit ${template.name}`}
              onPress={() => navigation.navigate('TemplateEdit', params)}
            />
          }
          onPress={() => requireUnlock(handleUse)}
        />
      </SwipeableRow>
    );
  };

  return (
    <Screen
      variant="pushed"
      title="Templates"
      actions={query.data?.length ? [createAction] : []}
    >
      <QueryView query={query}>
        {templates =>
          templates.length === 0 ? (
            <EmptyState
              icon="copy"
              title="No templates yet"
              message="Save the hours you usually work, and add a day without typing them."
              action={createAction}
            />
          ) : (
            <Section footnote="Tap a template to add an entry with its times.">
              <Card>{templates.map(renderRow)}</Card>
            </Section>
          )
        }
      </QueryView>
    </Screen>
  );
}
