import { mergeEnvelopes } from '../../data/merge/envelopes';
import type { KeyStore } from './keyStore';
import type { ServerSchemas } from '../../models/sync';

type Timer = ServerSchemas['SyncTimer'];
type Status = ServerSchemas['TimerResponse']['submittedStatus'];

function mergeTimers(first: Timer, second: Timer): Timer {
  const { id, fields, updatedAt, fieldUpdatedAt } = mergeEnvelopes(
    { ...first, collection: '', deletedAt: null },
    { ...second, collection: '', deletedAt: null },
  );
  return { id, fields, updatedAt, fieldUpdatedAt };
}

function isEarlier(first: Timer, second: Timer): boolean {
  const differenceMs = Number(first.fields.start) - Number(second.fields.start);
  return differenceMs < 0 || (differenceMs === 0 && first.id < second.id);
}

/* eslint-disable no-param-reassign -- `store` is the server's mutable state. */
export function updateTimer(
  store: KeyStore,
  stoppedTimerIds: string[],
  timer: Timer | null,
): Status {
  const { endedTimers } = store;
  stoppedTimerIds.forEach(id => endedTimers.set(id, 'stopped'));
  if (store.runningTimer && endedTimers.has(store.runningTimer.id)) {
    store.runningTimer = null;
  }
  if (!timer) {
    return null;
  }
  if (!endedTimers.has(timer.id)) {
    const competitor = store.runningTimer ?? timer;
    if (competitor.id === timer.id) {
      store.runningTimer = mergeTimers(competitor, timer);
    } else if (isEarlier(timer, competitor)) {
      endedTimers.set(competitor.id, 'superseded');
      store.runningTimer = mergeTimers(timer, timer);
    } else {
      endedTimers.set(timer.id, 'superseded');
    }
  }
  return endedTimers.get(timer.id) ?? 'running';
}
