import Tag from '../../components/Tag';
import { formatDuration } from '../../data/format/text';
import { getMinutesToMeal } from '../../data/timer/timerStatus';
import type { TimerStatus } from '../../data/timer/timerStatus';

const WARNING_MINUTES = 30;

type Props = { status: TimerStatus };

export default function MealCountdown({ status }: Props) {
  const minutes = getMinutesToMeal(status);
  if (minutes === null) {
    return null;
  }
  if (minutes < 0) {
    const label = `Meal ${formatDuration(-minutes)} late, penalties apply`;
    return <Tag label={label} icon="alert-triangle" tone="danger" />;
  }
  return (
    <Tag
      label={
        minutes === 0
          ? 'Meal due now'
          : `Meal due in ${formatDuration(minutes)}`
      }
      icon="coffee"
      tone={minutes <= WARNING_MINUTES ? 'warning' : 'info'}
    />
  );
}
