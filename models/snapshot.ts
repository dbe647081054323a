import type { PayTier } from './payLine';

export type ShiftState = PayTier | 'break' | 'over24Hours';

/** One tier of the work date's bar. */
export type TierSegment = {
  tier: PayTier;
  /** Its part of the bar's length, from 0 to 1. */
  share: number;
  /** How much of it is filled, from 0 to 1. */
  fraction: number;
  /** When it fills, if work goes on; `null` once full and while no time is counted. */
  interval: { startMs: number; endMs: number } | null;
};

export type ShiftView = {
  timerId: string;
  state: ShiftState;
  /** `Overtime 1.5×` */
  label: string;
  /** `OT` */
  shortLabel: string;
  /** A system timer over this interval shows the time worked; `null` while none is counted. */
  ticking: { startMs: number; endMs: number } | null;
  breakStartMs: number | null;
  /** `11h 12m` */
  workedText: string;
  /** `Since 6:00 AM` */
  startText: string;
  /** `Double time at 6:30 PM`, in time order. */
  tierChangeTexts: string[];
  meal: { deadlineMs: number; isLate: boolean; text: string } | null;
  segments: TierSegment[];
};

export type DayView = {
  /** `Thursday` */
  name: string;
  /** `T` */
  initial: string;
  /** `11h 12m` */
  text: string;
  isCurrent: boolean;
  /** The tiers with time in them, lowest first. The longest bar of the week sums to at most 1. */
  bars: { tier: PayTier; fraction: number }[];
};

/** While a timer runs, the day is its work date, which can be yesterday. */
export type HoursView = {
  /** `Today`, or a weekday. */
  dayLabel: string;
  /** `Thu, Jan 14` */
  dateText: string;
  dayMs: number;
  weekMs: number;
  dayText: string;
  weekText: string;
  days: DayView[];
  /** The week's time in each tier that has any, lowest first. */
  tierTotals: { tier: PayTier; text: string }[];
};

/** What every surface shows from `timeMs` until the next frame. */
export type Frame = {
  timeMs: number;
  /** `5:42 PM` */
  timeText: string;
  title: string;
  /** `title` escaped for Android notifications, which are parsed as HTML. */
  titleHtml: string;
  /** What a tap opens. */
  url: string;
  /** Replaces the hours when there are no projects and during a sync reset. */
  message: string | null;
  shift: ShiftView | null;
  hours: HoursView;
  /** Off the clock, the most recently worked projects. */
  clockInLinks: { projectName: string; url: string }[];
};

export type TripView = {
  title: string;
  titleHtml: string;
  startMs: number;
  /** `18.4 mi` */
  distanceText: string;
  /** `$14.08` */
  amountText: string;
};

export type Snapshot = {
  /** The present, then each later change if nothing is edited, in time order. */
  frames: [Frame, ...Frame[]];
  /** Open projects, most recently worked first. */
  projects: { id: string; name: string }[];
};
