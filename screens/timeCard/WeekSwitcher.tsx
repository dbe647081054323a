import IconButton from '../../components/IconButton';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { addDays, getYear } from '../../utils/calendarDate';
import type { CalendarDate, DateRange } from '../../models/time';

type Props = {
  week: DateRange;
  caption: string;
  /** Receives a date of the chosen week. */
  onChange: (date: CalendarDate) => void;
};

export default function WeekSwitcher({ week, caption, onChange }: Props) {
  const { formatDateRange } = useFormatter();

  return (
    <Stack direction="row" gap="sm">
      <IconButton
        icon="chevron-left"
        accessibilityLabel="Previous week"
        onPress={() => onChange(addDays(week.from, -1))}
      />
      <Stack gap="none" isFlexible>
        <Text role="heading" variant="cardTitle" align="center">
          {formatDateRange(week)}, {getYear(week.to)}
        </Text>
        <Text variant="secondary" color="muted" align="center">
          {caption}
        </Text>
      </Stack>
      <IconButton
        icon="chevron-right"
        accessibilityLabel="Next week"
        onPress={() => onChange(addDays(week.to, 1))}
      />
    </Stack>
  );
}
