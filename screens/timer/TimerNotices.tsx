import Banner from '../../components/Banner';
import { isLikelyForgotten } from '../../data/timer/timerEntries';
import { useSaveWorkDayMutation } from '../../store/payApi';
import DayTypeSuggestion from '../pay/DayTypeSuggestion';
import { useAction } from '../shared/useAction';
import ContinuationBanner from './ContinuationBanner';
import type { TimerStatus } from '../../data/timer/timerStatus';

type Props = { status: TimerStatus };

/** The banners below the running timer. */
export default function TimerNotices({ status }: Props) {
  const { run } = useAction();
  const [saveWorkDay] = useSaveWorkDayMutation();
  const { projectId, workDate } = status.timer;

  return (
    <>
      {isLikelyForgotten(status.entry.shift) && (
        <Banner
          tone="warning"
          title="Forgot to clock out?"
          message="Clock out now, then enter when you really finished."
        />
      )}
      <ContinuationBanner runningEntry={status.entry} />
      <DayTypeSuggestion
        projectId={projectId}
        workDate={workDate}
        onApply={dayType =>
          run(() => saveWorkDay({ projectId, workDate, dayType }).unwrap())
        }
      />
    </>
  );
}
