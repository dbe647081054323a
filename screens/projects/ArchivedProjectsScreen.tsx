import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { groupProjectsByClient } from '../../data/projects/groupProjects';
import { useListProjectSummariesQuery } from '../../store/projectsApi';
import QueryView from '../shared/QueryView';
import ProjectRow from './ProjectRow';

export default function ArchivedProjectsScreen() {
  const query = useListProjectSummariesQuery();

  return (
    <Screen variant="pushed" title="Archived projects" body="list">
      <QueryView query={query}>
        {projects => (
          <CardList
            sections={groupProjectsByClient(
              projects.filter(project => project.isArchived),
            )}
            getKey={project => project.id}
            renderItem={project => <ProjectRow project={project} isTagHidden />}
            empty={
              <EmptyState
                icon="archive"
                title="Nothing archived"
                message="Archive a finished project from its Edit screen. Its records are kept."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
