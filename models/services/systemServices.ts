import type { CoreServices } from './coreServices';
import type { Coordinates } from '../coordinates';
import type { Snapshot, TripView } from '../snapshot';

export type GeofenceRegion = Coordinates & { id: string; radiusMeters: number };
export type GeofenceEvent = { regionId: string; isInside: boolean };

export type Geofences = {
  /** Must be called at start-up, because the system may launch the app for an event. */
  setEventHandler: (handler: (event: GeofenceEvent) => Promise<void>) => void;
  /** Makes `regions` the only monitored ones. Each then reports its state as an event. */
  replaceRegions: (regions: GeofenceRegion[]) => Promise<void>;
};

export type TimerCommand = 'startBreak' | 'endBreak' | 'clockOut';

/** `frameDue` asks for a new snapshot, because the shown frame has ended. */
export type LiveStatusEvent =
  { type: TimerCommand; timerId: string } | { type: 'frameDue' };

/** A Live Activity on iOS, an ongoing notification on Android. */
export type LiveStatus = {
  /** Must be called at start-up, because the system may launch the app for an event. */
  setEventHandler: (handler: (event: LiveStatusEvent) => Promise<void>) => void;
  /** Removes the shift's status when the first frame has no shift. */
  publishShift: (snapshot: Snapshot) => Promise<void>;
  publishTrip: (trip: TripView | null) => Promise<void>;
};

/** An action that Siri or Shortcuts queued at `timeMs`. */
export type QueuedVoiceAction = {
  id: string;
  name: string;
  parameters: Record<string, unknown>;
  timeMs: number;
};

/** App Intents on iOS. Android's app shortcuts are links, and need none of this. */
export type Shortcuts = {
  setQueueHandler: (handler: () => Promise<void>) => void;
  /** An action is listed until it is removed, so it can be delivered twice. */
  listQueuedActions: () => Promise<QueuedVoiceAction[]>;
  removeQueuedAction: (id: string) => Promise<void>;
  publish: (snapshot: Snapshot) => Promise<void>;
};

export type SystemServices = {
  geofences: Geofences;
  liveStatus: LiveStatus;
  widgets: { publish: (snapshot: Snapshot) => Promise<void> };
  shortcuts: Shortcuts;
  /** Taps on Android's ongoing notifications, which `links` does not receive. */
  liveStatusLinks: CoreServices['links'];
};
