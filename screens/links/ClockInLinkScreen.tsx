import Banner from '../../components/Banner';
import { useServices } from '../../context/useServices';
import { useRequestUndeterminedPermissionMutation } from '../../store/coreApi';
import { useListRecentProjectsQuery } from '../../store/systemApi';
import {
  useClockInMutation,
  useGetActiveTimerQuery,
} from '../../store/timerApi';
import QueryView from '../shared/QueryView';
import { useAction } from '../shared/useAction';
import NoProjectsScreen from './NoProjectsScreen';
import ProjectChoiceScreen from './ProjectChoiceScreen';
import { useOpenProject } from './useOpenProject';
import type { ScreenProps } from '../../models/routes/routes';

const SCREEN = { variant: 'pushed', title: 'Clock In' } as const;

export default function ClockInLinkScreen({
  route,
}: ScreenProps<'ClockInLink'>) {
  const { haptics } = useServices();
  const query = useListRecentProjectsQuery();
  const { data: timer } = useGetActiveTimerQuery();
  const [clockIn] = useClockInMutation();
  const [requestPermission] = useRequestUndeterminedPermissionMutation();
  const { run } = useAction();
  const openProject = useOpenProject();

  const handleConfirm = (projectId: string) =>
    run(() => clockIn({ projectId, source: 'voice' }).unwrap(), {
      errorTitle: 'Couldn’t clock in',
      onSuccess: () => {
        haptics.play('impact');
        requestPermission('notifications');
        openProject(projectId);
      },
    });

  const renderNotice = (projectId: string) =>
    timer &&
    (timer.projectId === projectId ? (
      <Banner
        tone="info"
        title="You’re already clocked in here"
        message="Your timer keeps running."
      />
    ) : (
      <Banner
        tone="warning"
        title="Another timer is running"
        message="Clocking in here stops it and saves its time."
      />
    ));

  return (
    <QueryView query={query} screen={SCREEN}>
      {projects =>
        projects.length === 0 ? (
          <NoProjectsScreen {...SCREEN} />
        ) : (
          <ProjectChoiceScreen
            variant="pushed"
            title="Clock in now?"
            message="The timer starts when you confirm."
            projects={projects}
            linkedProjectId={route.params?.projectId}
            renderNotice={renderNotice}
            confirmLabel="Clock In"
            onConfirm={handleConfirm}
          />
        )
      }
    </QueryView>
  );
}
