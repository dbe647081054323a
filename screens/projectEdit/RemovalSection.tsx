import Card from '../../components/Card';
import SwitchField from '../../components/form/SwitchField';
import Section from '../../components/Section';
import { useDeleteProjectMutation } from '../../store/projectEditApi';
import DeleteRecordCard from '../shared/DeleteRecordCard';
import { useProjectFields } from './useProjectFields';

type Props = { projectId: string; hasRecords: boolean; onDeleted: () => void };

export default function RemovalSection({
  projectId,
  hasRecords,
  onDeleted,
}: Props) {
  const { control } = useProjectFields();
  const [deleteProject] = useDeleteProjectMutation();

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
      </Card>
      {!hasRecords && (
        <DeleteRecordCard
          name="project"
          recordKey={{ collection: 'projects', id: projectId }}
          deleteRecord={deleteProject}
          onDeleted={onDeleted}
        />
      )}
    </Section>
  );
}
