import { useEffect } from 'react';
import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import { getErrorText } from '../../data/errors/getErrorText';
import { useGetActiveTimerQuery } from '../../store/timerApi';
import { useOpenProject } from './useOpenProject';
import type { ScreenProps } from '../../models/routes/routes';

/** A Live Activity keeps its first URL, though the timer can move to another project. */
export default function CurrentShiftScreen({
  navigation,
}: ScreenProps<'CurrentShift'>) {
  const {
    data: timer,
    error,
    isFetching,
    isError,
    refetch,
  } = useGetActiveTimerQuery();
  const openProject = useOpenProject();

  useEffect(() => {
    if (isFetching || isError) {
      return;
    }
    if (timer) {
      openProject(timer.projectId);
    } else {
      navigation.goBack();
    }
  }, [isError, isFetching, navigation, openProject, timer]);

  return (
    <Screen variant="pushed" title="Project">
      {isError ? (
        <ErrorState message={getErrorText(error)} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
