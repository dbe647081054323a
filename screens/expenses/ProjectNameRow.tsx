import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import Row from '../../components/Row';
import { useFindProjectQuery } from '../../store/projectsApi';

type Props = { projectId: string | null };

export default function ProjectNameRow({ projectId }: Props): ReactElement {
  const { data: project } = useFindProjectQuery(projectId ?? skipToken);
  return <Row title="Project" detail={project?.name ?? 'No project'} />;
}
