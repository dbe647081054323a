import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useGetActiveTimerQuery } from '../../store/timerApi';
import QueryView from '../shared/QueryView';
import TimerForm from './TimerForm';

const SCREEN = { variant: 'modal', title: 'Edit timer' } as const;

export default function TimerEditScreen() {
  const query = useGetActiveTimerQuery();

  if (query.data === null) {
    return (
      <Screen {...SCREEN} cancelLabel="Close">
        <EmptyState
          icon="clock"
          title="The timer has stopped"
          message="You’re no longer clocked in."
        />
      </Screen>
    );
  }
  return (
    <QueryView query={query} screen={SCREEN}>
      {timer => <TimerForm key={timer.id} timer={timer} />}
    </QueryView>
  );
}
