import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useGetProfitsQuery } from '../../store/financesApi';
import QueryView from '../shared/QueryView';
import ProjectMap from './ProjectMap';
import type { ScreenProps } from '../../models/routes/routes';

const ALL_DATES = { from: '0000-01-01', to: '9999-12-31' };

export default function ProjectMapScreen({
  navigation,
}: ScreenProps<'ProjectMap'>) {
  const query = useGetProfitsQuery(ALL_DATES);

  return (
    <Screen variant="pushed" title="Where you’ve worked" body="list">
      <QueryView query={query}>
        {({ projects }) =>
          projects.length === 0 ? (
            <EmptyState
              icon="map"
              title="Nothing to map yet"
              message="Give a project a location and log some time, and it gets a pin here."
              action={{
                label: 'Go to Projects',
                onPress: () => navigation.popTo('Home', { screen: 'Projects' }),
              }}
            />
          ) : (
            <ProjectMap projects={projects} />
          )
        }
      </QueryView>
    </Screen>
  );
}
