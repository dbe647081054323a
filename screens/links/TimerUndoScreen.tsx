import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import StepScreen from '../../components/StepScreen';
import {
  useFindTimerUndoQuery,
  useUndoTimerChangeMutation,
} from '../../store/systemApi';
import QueryView from '../shared/QueryView';
import { useAction } from '../shared/useAction';
import TimerSummary from './TimerSummary';
import { useOpenProject } from './useOpenProject';
import type { ScreenProps } from '../../models/routes/routes';

const SCREEN = { variant: 'pushed', title: 'Undo' } as const;

const TEXTS = {
  clockIn: {
    title: 'Undo this clock-in?',
    message: 'The timer stops, and none of this time is saved.',
    label: 'Undo clock-in',
    variant: 'destructive',
  },
  clockOut: {
    title: 'Undo this clock-out?',
    message:
      'The saved entry turns back into a running timer, as if you never stopped.',
    label: 'Undo clock-out',
    variant: 'primary',
  },
} as const;

/** It asks first, because a notification can be hours old. */
export default function TimerUndoScreen({
  navigation,
  route,
}: ScreenProps<'TimerUndo'>) {
  const { timerId } = route.params;
  const query = useFindTimerUndoQuery(timerId, {
    refetchOnMountOrArgChange: true,
  });
  const [undoTimerChange] = useUndoTimerChangeMutation();
  const { run, isRunning } = useAction();
  const openProject = useOpenProject();

  const handleUndo = (projectId: string) =>
    run(() => undoTimerChange(timerId).unwrap(), {
      errorTitle: 'Couldn’t undo that',
      onSuccess: () => openProject(projectId),
    });

  if (query.data === null) {
    return (
      <Screen {...SCREEN}>
        <EmptyState
          icon="rotate-ccw"
          title="Nothing to undo"
          message="Your timer has changed since then. You can still edit or delete the entry in its project."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <QueryView query={query} screen={SCREEN}>
      {({ kind, timer, projectName }) => (
        <StepScreen
          title={TEXTS[kind].title}
          message={TEXTS[kind].message}
          footer={
            <Button
              label={TEXTS[kind].label}
              variant={TEXTS[kind].variant}
              isLoading={isRunning}
              onPress={() => handleUndo(timer.projectId)}
            />
          }
        >
          <TimerSummary timer={timer} projectName={projectName} />
        </StepScreen>
      )}
    </QueryView>
  );
}
