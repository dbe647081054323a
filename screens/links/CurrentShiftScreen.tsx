import { useEffect } from 'react';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import { useGetActiveTimerQuery } from '../../store/timerApi';
import { useOpenProject } from './useOpenProject';
import type { ScreenProps } from '../../models/routes/routes';

/** A Live Activity keeps its first URL, though the timer can move to another project. */
export default function CurrentShiftScreen({
  navigation,
}: ScreenProps<'CurrentShift'>) {
  const { data: timer, isFetching } = useGetActiveTimerQuery();
  const openProject = useOpenProject();

  useEffect(() => {
    if (isFetching) {
      return;
    }
    if (timer) {
      openProject(timer.projectId);
    } else {
      navigation.goBack();
    }
  }, [isFetching, navigation, openProject, timer]);

  return (
    <Screen variant="pushed" title="Project">
      <LoadingState />
    </Screen>
  );
}
