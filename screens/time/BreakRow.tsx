import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import RowFrame from '../../components/RowFrame';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import TimeInput from '../../components/TimeInput';
import { toMinuteOfDay } from '../../data/time/shiftTimes';
import { spacing } from '../../styles/metrics';
import type { ClockInterval } from '../../data/time/createShift';

const styles = StyleSheet.create({
  // The pickers move below the label on a narrow screen.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
  },
  // Lets the pickers wrap at large text sizes instead of running under the button.
  times: { maxWidth: '100%' },
  remove: { marginHorizontal: -spacing.md },
});

type Props = {
  label: string;
  value: ClockInterval;
  error?: string;
  onChange: (value: ClockInterval) => void;
  onRemove: () => void;
};

export default function BreakRow({
  label,
  value,
  error,
  onChange,
  onRemove,
}: Props) {
  // Moving the start keeps the break's length.
  const handleStartChange = (startMinuteOfDay: number) =>
    onChange({
      startMinuteOfDay,
      endMinuteOfDay: toMinuteOfDay(
        value.endMinuteOfDay + startMinuteOfDay - value.startMinuteOfDay,
      ),
    });

  return (
    <RowFrame error={error}>
      <View style={styles.content}>
        <Text variant="rowTitle">{label}</Text>
        <View style={styles.times}>
          <Stack direction="row" gap="xs" isWrapping>
            <TimeInput
              accessibilityLabel={`${label} start`}
              value={value.startMinuteOfDay}
              onChange={handleStartChange}
            />
            <Text aria-hidden color="muted">
              –
            </Text>
            <TimeInput
              accessibilityLabel={`${label} end`}
              value={value.endMinuteOfDay}
              onChange={endMinuteOfDay =>
                onChange({ ...value, endMinuteOfDay })
              }
            />
          </Stack>
        </View>
      </View>
      <View style={styles.remove}>
        <IconButton
          icon="x"
          variant="plain"
          tone="neutral"
          accessibilityLabel={`Remove ${label.toLowerCase()}`}
          onPress={onRemove}
        />
      </View>
    </RowFrame>
  );
}
