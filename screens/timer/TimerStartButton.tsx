import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useFormatter } from '../../context/useFormatter';
import { useTheme } from '../../context/useTheme';
import { useToday } from '../../context/useToday';
import { formatDuration } from '../../data/format/text';
import { getBreakMinutes } from '../../data/time/shiftTimes';
import { iconSize, size, spacing } from '../../styles/metrics';
import { toWallClock } from '../../utils/wallClock';
import type { Shift } from '../../models/records/timeEntry';

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: size.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});

type Props = { shift: Shift };

/** Shows when the timer started, and opens its editor. */
export default function TimerStartButton({ shift }: Props) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatter();
  const start = toWallClock(shift.startMs, shift.startOffsetMinutes);
  const day =
    start.date === useToday() ? '' : `${formatDate(start.date, 'weekday')} `;
  const breakMinutes = getBreakMinutes(shift);
  const breaks =
    breakMinutes > 0 ? ` · ${formatDuration(breakMinutes)} break` : '';
  const text = `Since ${day}${formatTime(start.minuteOfDay)}${breaks}`;

  return (
    <Touchable
      accessibilityLabel="Edit timer"
      aria-valuetext={text}
      style={styles.button}
      onPress={() => navigation.navigate('TimerEdit')}
    >
      <Text variant="secondary">{text}</Text>
      <Icon
        name="chevron-right"
        size={iconSize.small}
        color={colors.onPrimary}
      />
    </Touchable>
  );
}
