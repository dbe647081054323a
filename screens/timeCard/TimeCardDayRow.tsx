import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { formatDuration } from '../../data/format/text';
import { sumAmounts } from '../../data/money/arithmetic';
import { isPaidWork } from '../../data/pay/listBreakdownRows';
import { formatClockInterval } from '../../data/time/shiftTexts';
import { sumBy } from '../../utils/arithmetic';
import type { TimeCardDay } from '../../data/timeCard/listTimeCardDays';

type Props = { day: TimeCardDay };

export default function TimeCardDayRow({ day }: Props) {
  const formatter = useFormatter();
  const duration = formatDuration(sumBy(day.lines, line => line.workedMinutes));
  const isPaid = isPaidWork(day.lines);
  const meals = day.meals.map(meal => formatClockInterval(formatter, meal));

  return (
    <Row
      title={formatter.formatDate(day.date, 'weekdayMonthDay')}
      subtitle={formatClockInterval(formatter, {
        startMinuteOfDay: day.callMinuteOfDay,
        endMinuteOfDay: day.wrapMinuteOfDay,
      })}
      value={isPaid ? formatter.formatAmount(sumAmounts(day.lines)) : duration}
      valueCaption={isPaid ? duration : undefined}
    >
      {meals.length > 0 && (
        <Text variant="secondary" color="muted">
          Meal {meals.join(', ')}
        </Text>
      )}
      {day.remarks.length > 0 && (
        <Stack direction="row" gap="xs" isWrapping>
          {day.remarks.map(remark => (
            <Tag key={remark} label={remark} tone="accent" />
          ))}
        </Stack>
      )}
    </Row>
  );
}
