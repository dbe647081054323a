import { useFindProjectQuery } from '../../store/projectsApi';
import QueryView from '../shared/QueryView';
import ProjectDetail from './ProjectDetail';
import type { ScreenProps } from '../../models/routes/routes';

export default function ProjectDetailScreen({
  route,
}: ScreenProps<'ProjectDetail'>) {
  const query = useFindProjectQuery(route.params.projectId);

  return (
    <QueryView
      query={query}
      screen={{ variant: 'pushed', title: 'Project' }}
      notFoundTitle="This project is no longer here"
    >
      {project => <ProjectDetail key={project.id} project={project} />}
    </QueryView>
  );
}
