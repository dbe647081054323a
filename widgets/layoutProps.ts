import type { ShiftActivityProps, WidgetProps } from './types';
import type { Frame, Snapshot } from '../models/snapshot';
import type { WidgetTheme } from '../models/widgetTheme';

export function toWidgetProps(frame: Frame, theme: WidgetTheme): WidgetProps {
  return { json: JSON.stringify({ frame, theme }) };
}

export type ShiftActivityContent = {
  props: ShiftActivityProps;
  staleDate: Date | undefined;
};

/**
 * An activity can change once without the app, when it goes stale. That change
 * is used for the next tier; the bar and the countdown move by themselves.
 */
export function toShiftActivityContent(
  { frames }: Snapshot,
  theme: Pick<ShiftActivityProps, 'palette' | 'metrics'>,
): ShiftActivityContent | null {
  const [{ title, shift }] = frames;
  if (!shift) {
    return null;
  }
  const next = frames.find(frame => frame.shift?.state !== shift.state);
  return {
    props: { ...theme, title, shift, nextShift: next?.shift ?? null },
    staleDate: next && new Date(next.timeMs),
  };
}
