import ActionRow from '../../components/ActionRow';
import Card from '../../components/Card';
import SwitchField from '../../components/form/SwitchField';
import Section from '../../components/Section';
import { useRestoreRecordMutation } from '../../store/coreApi';
import { useDeleteProjectMutation } from '../../store/projectEditApi';
import { useAction } from '../shared/useAction';
import { useProjectFields } from './useProjectFields';

type Props = { projectId: string; hasRecords: boolean; onDeleted: () => void };

export default function RemovalSection({
  projectId,
  hasRecords,
  onDeleted,
}: Props) {
  const { control } = useProjectFields();
  const { run } = useAction();
  const [deleteProject] = useDeleteProjectMutation();
  const [restoreRecord] = useRestoreRecordMutation();

  const handleDelete = () => {
    run(() => deleteProject(projectId).unwrap(), {
      successMessage: 'Project deleted',
      errorTitle: 'Couldn’t delete the project',
      undo: () =>
        restoreRecord({ collection: 'projects', id: projectId }).unwrap(),
      onSuccess: onDeleted,
    });
  };

  return (
    <Section
      footnote={
        hasRecords
          ? 'A project with entries, templates, items or expenses can be archived, but not deleted.'
          : undefined
      }
    >
      <Card>
        <SwitchField
          control={control}
          name="isArchived"
          label="Archived"
          description="Leaves your list and keeps its records"
        />
        {!hasRecords && (
          <ActionRow
            label="Delete project"
            icon="trash-2"
            isDestructive
            onPress={handleDelete}
          />
        )}
      </Card>
    </Section>
  );
}
