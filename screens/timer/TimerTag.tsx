import Tag from '../../components/Tag';
import { findRunningBreak } from '../../data/timer/timerDurations';
import type { TagProps } from '../../components/Tag';
import type { TimerStatus } from '../../data/timer/timerStatus';
import type { PayTier } from '../../models/payLine';

const TIER_TAGS: Record<PayTier, TagProps> = {
  regular: { label: 'Regular', tone: 'info' },
  overtime: { label: 'Overtime 1.5×', tone: 'warning' },
  doubleTime: { label: 'Double time 2×', tone: 'accent' },
};

type Props = { status: TimerStatus };

export default function TimerTag({ status }: Props) {
  if (status.isOver24Hours) {
    return <Tag label="Over 24 hours" tone="danger" />;
  }
  if (findRunningBreak(status.timer)) {
    return <Tag label="On break" icon="coffee" tone="success" />;
  }
  return <Tag {...TIER_TAGS[status.tier]} />;
}
