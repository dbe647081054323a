import Tag from '../../components/Tag';
import { DAY_TYPE_LABELS, LINE_LABELS } from '../../data/pay/labels';
import { useGetWorkDayOptionsQuery } from '../../store/payApi';
import type { TimerStatus } from '../../data/timer/timerStatus';

type Props = { status: TimerStatus };

/** Names the day type and the premium that change the pay so far. */
export default function TimerPayTags({
  status: { timer, terms, lines },
}: Props) {
  const { projectId, workDate } = timer;
  const { currentData } = useGetWorkDayOptionsQuery({ projectId, workDate });
  const dayType = terms?.dayTypePercents && currentData?.workDay.dayType;

  return (
    <>
      {!!dayType && <Tag label={DAY_TYPE_LABELS[dayType]} tone="accent" />}
      {lines.some(line => line.kind === 'turnaround') && (
        <Tag label={LINE_LABELS.turnaround} tone="accent" />
      )}
    </>
  );
}
