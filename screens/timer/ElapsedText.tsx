import type { ComponentProps } from 'react';
import Text from '../../components/Text';
import { useClockTick } from '../../context/useClockTick';
import { formatElapsed } from '../../data/timer/timerStatus';
import { MS_PER_SECOND } from '../../utils/duration';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & {
  /** The instant at which the text reads zero. */
  originMs: number;
};

/** The only component that renders each second. */
export default function ElapsedText({ originMs, ...textProps }: Props) {
  const nowMs = useClockTick(MS_PER_SECOND, originMs);
  return (
    <Text role="timer" isTabular isFitted {...textProps}>
      {formatElapsed(Math.max(nowMs - originMs, 0))}
    </Text>
  );
}
