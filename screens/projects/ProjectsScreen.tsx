import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useListProjectSummariesQuery } from '../../store/projectsApi';
import RecordingTripBanner from '../mileage/RecordingTripBanner';
import QueryView from '../shared/QueryView';
import TimerBanner from '../timer/TimerBanner';
import ProjectList from './ProjectList';

export default function ProjectsScreen() {
  const navigation = useNavigation();
  const query = useListProjectSummariesQuery();
  const [searchText, setSearchText] = useState('');
  const createAction = {
    label: 'Create project',
    icon: 'plus',
    onPress: () => navigation.navigate('ProjectEdit', {}),
  } as const;

  return (
    <QueryView query={query} screen={{ variant: 'tab', title: 'Projects' }}>
      {projects =>
        projects.length === 0 ? (
          <Screen variant="tab" title="Projects">
            {/* Sync can deliver a timer before its project. */}
            <TimerBanner />
            <RecordingTripBanner />
            <EmptyState
              icon="clock"
              title="Add your first project"
              message="Set the rate once. After that, clocking in is one tap."
              action={createAction}
              secondaryAction={{
                label: 'Import from another app',
                onPress: () => navigation.navigate('Import'),
              }}
            />
          </Screen>
        ) : (
          <Screen
            variant="tab"
            title="Projects"
            body="list"
            actions={[createAction]}
            search={{
              label: 'Search projects',
              value: searchText,
              onChangeText: setSearchText,
            }}
          >
            <ProjectList projects={projects} searchText={searchText.trim()} />
          </Screen>
        )
      }
    </QueryView>
  );
}
