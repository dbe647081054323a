import { StyleSheet, View } from 'react-native';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { formatDuration } from '../../data/format/text';
import { sumAmounts } from '../../data/money/arithmetic';
import { isPaidWork } from '../../data/pay/listBreakdownRows';
import { formatClockInterval } from '../../data/time/shiftTexts';
import { spacing } from '../../styles/metrics';
import { sumBy } from '../../utils/arithmetic';
import type { TimeCardDay } from '../../data/timeCard/listTimeCardDays';

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});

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
      {meals.map(meal => (
        <Text key={meal} variant="secondary" color="muted">
          Meal {meal}
        </Text>
      ))}
      {day.remarks.length > 0 && (
        <View style={styles.tags}>
          {day.remarks.map(remark => (
            <Tag key={remark} label={remark} tone="accent" />
          ))}
        </View>
      )}
    </Row>
  );
}
