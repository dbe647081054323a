import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import HeroCard from '../../components/HeroCard';
import IconButton from '../../components/IconButton';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useFormatter } from '../../context/useFormatter';
import {
  formatPaySoFar,
  formatTierCountdown,
} from '../../data/timer/timerStatus';
import { spacing } from '../../styles/metrics';
import MealCountdown from './MealCountdown';
import TimerBar from './TimerBar';
import TimerNotices from './TimerNotices';
import TimerTag from './TimerTag';
import { useTimerActions } from './useTimerActions';
import { useTimerStatus } from './useTimerStatus';
import WorkedTimeText from './WorkedTimeText';

const styles = StyleSheet.create({
  // Extends the touch target over the title row, so that the whole card opens the project.
  summary: { flex: 1, marginTop: -spacing.xxl, paddingTop: spacing.xxl },
});

/** The running timer on the Projects tab. Renders nothing when no timer runs. */
export default function TimerBanner() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { data: status } = useTimerStatus();
  const { handleClockOut } = useTimerActions();

  if (!status) {
    return null;
  }
  const { timer } = status;
  const projectName = status.projectName ?? 'Project not synced yet';
  const caption = [
    formatPaySoFar(status, formatter),
    formatTierCountdown(status),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <HeroCard>
        <Stack
          direction="row"
          justify="space-between"
          gap="sm"
          isWrapping={isLargeText}
        >
          <Text variant="label" numberOfLines={1}>
            {projectName}
          </Text>
          <TimerTag status={status} />
        </Stack>
        <Stack direction="row" gap="sm">
          <Touchable
            accessibilityLabel={`Open timer for ${projectName}`}
            aria-valuetext={caption}
            style={styles.summary}
            onPress={() =>
              navigation.navigate('ProjectDetail', {
                projectId: timer.projectId,
              })
            }
          >
            <WorkedTimeText timer={timer} variant="amount" />
            {!!caption && <Text variant="secondary">{caption}</Text>}
          </Touchable>
          <IconButton
            icon="stop"
            accessibilityLabel="Clock Out"
            isLarge
            onPress={handleClockOut}
          />
        </Stack>
        <TimerBar status={status} />
        <MealCountdown status={status} />
      </HeroCard>
      <TimerNotices status={status} />
    </>
  );
}
