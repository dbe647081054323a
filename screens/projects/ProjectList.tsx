import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import SelectRow from '../../components/SelectRow';
import { useSettings } from '../../context/useSettings';
import {
  groupProjectsByClient,
  groupProjectsByGroup,
  searchProjects,
} from '../../data/projects/groupProjects';
import { useListGroupsQuery } from '../../store/groupsApi';
import { GROUPING_OPTIONS } from '../settings/settingOptions';
import { useSettingsUpdate } from '../settings/useSettingsUpdate';
import ProjectRow from './ProjectRow';
import ProjectsHeader from './ProjectsHeader';
import type { ProjectSummary } from '../../models/projectSummary';

type Props = { projects: ProjectSummary[]; searchText: string };

export default function ProjectList({ projects, searchText }: Props) {
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const { data: groups = [] } = useListGroupsQuery();
  const isSearching = searchText !== '';
  const activeProjects = projects.filter(project => !project.isArchived);
  const archivedCount = projects.length - activeProjects.length;
  const shownProjects = isSearching
    ? searchProjects(projects, searchText)
    : activeProjects;
  const sections =
    settings.projectGrouping === 'group' && groups.length > 0
      ? groupProjectsByGroup(shownProjects, groups)
      : groupProjectsByClient(shownProjects);

  const listOptions = (
    <Card>
      {groups.length > 0 && (
        <SelectRow
          label="Show projects"
          options={GROUPING_OPTIONS}
          value={settings.projectGrouping}
          onChange={projectGrouping => updateSettings({ projectGrouping })}
        />
      )}
      {archivedCount > 0 && (
        <Row
          title="Archived projects"
          detail={String(archivedCount)}
          hasChevron
          onPress={() => navigation.navigate('ArchivedProjects')}
        />
      )}
    </Card>
  );

  return (
    <CardList
      sections={sections}
      getKey={project => project.id}
      renderItem={project => <ProjectRow project={project} />}
      header={!isSearching && <ProjectsHeader projects={projects} />}
      footer={!isSearching && listOptions}
      empty={
        isSearching ? (
          <EmptyState
            icon="search"
            tone="neutral"
            title="No matching projects"
            message="Try part of a project’s or a client’s name."
          />
        ) : (
          <EmptyState
            icon="archive"
            title="Nothing on right now"
            message="All your projects are archived. Tap + to start the next one."
          />
        )
      }
    />
  );
}
