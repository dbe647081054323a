import { useLoadProjectEditQuery } from '../../store/projectEditApi';
import QueryView from '../shared/QueryView';
import { useLastFound } from '../shared/useLastFound';
import ProjectForm from './ProjectForm';
import type { ScreenProps } from '../../models/routes/routes';

export default function ProjectEditScreen({
  route,
}: ScreenProps<'ProjectEdit'>) {
  const projectId = route.params?.projectId;
  const query = useLastFound(useLoadProjectEditQuery({ projectId }));
  const title = projectId ? 'Edit project' : 'New project';

  return (
    <QueryView
      query={query}
      screen={{ variant: 'modal', title }}
      notFoundTitle="This project is no longer here"
    >
      {data => <ProjectForm key={data.project?.id} title={title} {...data} />}
    </QueryView>
  );
}
