import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import Pill from '../../components/Pill';
import RowFrame from '../../components/RowFrame';
import Stack from '../../components/Stack';
import { useFormatter } from '../../context/useFormatter';
import { useSettings } from '../../context/useSettings';
import { useToday } from '../../context/useToday';
import { getWeekday, getWeekRange, listDates } from '../../utils/calendarDate';
import type { RecurrenceValues } from '../../data/time/recurrenceForm';

type Props = { control: Control<RecurrenceValues> };

export default function WeekdaysField({ control }: Props) {
  const { formatDate } = useFormatter();
  const { weekStartDay } = useSettings();
  const dates = listDates(getWeekRange(useToday(), weekStartDay));
  const { field, fieldState } = useController({ control, name: 'weekdays' });

  const toggleWeekday = (weekday: number) =>
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter(other => other !== weekday)
        : [...field.value, weekday],
    );

  return (
    <RowFrame error={fieldState.error?.message}>
      <Stack direction="row" gap="xxs" justify="center" isWrapping isFlexible>
        {dates.map(date => (
          <Pill
            key={date}
            variant="checkbox"
            label={formatDate(date, 'narrowWeekday')}
            accessibilityLabel={formatDate(date, 'longWeekday')}
            isSelected={field.value.includes(getWeekday(date))}
            onPress={() => toggleWeekday(getWeekday(date))}
          />
        ))}
      </Stack>
    </RowFrame>
  );
}
