import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import StepScreen from '../../components/StepScreen';
import QueryView from '../shared/QueryView';
import { useTimerActions } from '../timer/useTimerActions';
import { useTimerStatus } from '../timer/useTimerStatus';
import TimerSummary from './TimerSummary';
import { useOpenProject } from './useOpenProject';
import type { ScreenProps } from '../../models/routes/routes';

const SCREEN = { variant: 'pushed', title: 'Clock Out' } as const;

export default function ClockOutLinkScreen({
  navigation,
}: ScreenProps<'ClockOutLink'>) {
  const query = useTimerStatus();
  const { handleClockOut } = useTimerActions();
  const openProject = useOpenProject();

  if (query.data === null) {
    return (
      <Screen {...SCREEN}>
        <EmptyState
          icon="clock"
          title="You’re not clocked in"
          message="There’s no timer to stop."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <QueryView query={query} screen={SCREEN}>
      {({ timer, projectName }) => (
        <StepScreen
          title="Clock out now?"
          message="Your time is saved as an entry."
          footer={
            <Button
              label="Clock Out"
              icon="stop"
              onPress={() => {
                openProject(timer.projectId);
                handleClockOut();
              }}
            />
          }
        >
          <TimerSummary timer={timer} projectName={projectName} />
        </StepScreen>
      )}
    </QueryView>
  );
}
