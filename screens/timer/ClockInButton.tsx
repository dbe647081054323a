import { useNavigation } from '@react-navigation/native';
import IconButton from '../../components/IconButton';
import { useGetActiveTimerQuery } from '../../store/timerApi';
import { useTimerActions } from './useTimerActions';

type Props = { projectId: string; projectName: string };

/** Clocks in with one tap, or opens the project whose timer is running. */
export default function ClockInButton({ projectId, projectName }: Props) {
  const navigation = useNavigation();
  const { data: timer } = useGetActiveTimerQuery();
  const { handleClockIn } = useTimerActions();

  return timer?.projectId === projectId ? (
    <IconButton
      icon="activity"
      tone="success"
      accessibilityLabel={`Clocked in on ${projectName}`}
      onPress={() => navigation.navigate('ProjectDetail', { projectId })}
    />
  ) : (
    <IconButton
      icon="play"
      accessibilityLabel={`Clock in on ${projectName}`}
      onPress={() => handleClockIn(projectId)}
    />
  );
}
