import { createEmitter } from '../../../utils/createEmitter';
import { createFakeGeofences } from './createFakeGeofences';
import type {
  LiveStatusEvent,
  QueuedVoiceAction,
  SystemServices,
} from '../../../models/services/systemServices';
import type { Frame, Snapshot, TripView } from '../../../models/snapshot';
import type { FakeEnvironment } from '../core/createFakeCoreServices';

function createFakeTimeline({ core }: FakeEnvironment) {
  let snapshot: Snapshot | null = null;
  return {
    publish: async (published: Snapshot) => {
      snapshot = published;
    },
    /** The frame that the system shows now, with no help from the app. */
    getShownFrame: (): Frame | undefined =>
      snapshot?.frames.findLast(it => it.timeMs <= core.clock.getTimeMs()),
  };
}

function createFakeLiveStatus(environment: FakeEnvironment) {
  const { publish, getShownFrame } = createFakeTimeline(environment);
  let handleEvent: (event: LiveStatusEvent) => Promise<void> = async () => {};
  let shownTrip: TripView | null = null;
  return {
    setEventHandler: (handler: typeof handleEvent) => {
      handleEvent = handler;
    },
    publishShift: publish,
    publishTrip: async (trip: TripView | null) => {
      shownTrip = trip;
    },
    getShownShift: () => getShownFrame()?.shift ?? null,
    getShownTrip: () => shownTrip,
    sendEvent: (event: LiveStatusEvent) => handleEvent(event),
  };
}

function createFakeShortcuts(environment: FakeEnvironment) {
  const { clock, createId } = environment.core;
  const queue = new Map<string, QueuedVoiceAction>();
  let handleQueue: () => Promise<void> = async () => {};
  /** Queues an action as Siri does while the app is not running. */
  const queueAction = (name: string, parameters = {}) => {
    const id = createId();
    queue.set(id, { id, name, parameters, timeMs: clock.getTimeMs() });
  };
  return {
    ...createFakeTimeline(environment),
    setQueueHandler: (handler: typeof handleQueue) => {
      handleQueue = handler;
    },
    listQueuedActions: async () => [...queue.values()],
    removeQueuedAction: async (id: string) => {
      queue.delete(id);
    },
    queueAction,
    speak: (name: string, parameters = {}) => {
      queueAction(name, parameters);
      return handleQueue();
    },
  };
}

function createFakeLiveStatusLinks() {
  const urls = createEmitter<string>();
  return {
    getInitialUrl: async (): Promise<string | null> => null,
    subscribe: urls.subscribe,
    open: urls.emit,
  };
}

export function createFakeSystemServices(environment: FakeEnvironment) {
  return {
    geofences: createFakeGeofences(),
    liveStatus: createFakeLiveStatus(environment),
    widgets: createFakeTimeline(environment),
    shortcuts: createFakeShortcuts(environment),
    liveStatusLinks: createFakeLiveStatusLinks(),
  } satisfies SystemServices;
}
