import Banner from '../../components/Banner';
import { formatDuration } from '../../data/format/text';
import { countMinutes } from '../../data/pay/getPaidMinutes';
import { explainReview } from '../../data/time/shiftTexts';
import { isLikelyForgotten } from '../../data/timer/timerEntries';
import type { EntrySource, TimeEntry } from '../../models/records/timeEntry';

const TIMER_SOURCES: EntrySource[] = ['timer', 'geofence', 'voice'];

type Props = { entry: TimeEntry };

/** Says why the times of a stored entry may be wrong. */
export default function EntryNotice({ entry }: Props) {
  if (entry.needsReview) {
    return <Banner tone="warning" {...explainReview(entry)} />;
  }
  if (TIMER_SOURCES.includes(entry.source) && isLikelyForgotten(entry.shift)) {
    return (
      <Banner
        tone="info"
        icon="clock"
        title={`The timer ran for ${formatDuration(countMinutes(entry.shift))}`}
        message="If you finished earlier, set the real end."
      />
    );
  }
  return null;
}
