import TierBar from '../../components/TierBar';
import type { TimerStatus } from '../../data/timer/timerStatus';

/** The track drawn for the last tier, which has no end. */
const LAST_TIER_MINUTES = 120;

type Props = { status: TimerStatus };

/** The work date's tiers, filled so far. A single tier has nothing to show. */
export default function TimerBar({ status: { tierLengths } }: Props) {
  if (tierLengths.length < 2) {
    return null;
  }
  return (
    <TierBar
      segments={tierLengths.map(({ tier, workedMinutes, capacityMinutes }) => ({
        tier,
        value: workedMinutes,
        capacity: capacityMinutes ?? LAST_TIER_MINUTES,
      }))}
    />
  );
}
