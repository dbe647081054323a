import {
  addAppIntentListener,
  getPendingInvocationsAsync,
  removePendingInvocationAsync,
  setEntityCatalogAsync,
} from 'expo-app-intents';
import type { AppIntentEntity } from 'expo-app-intents';
import type { Shortcuts } from '../../models/services/systemServices';
import type { Frame } from '../../models/snapshot';

/** app-intents/PublishedHours.swift reads these keys. */
function toHoursEntity({ timeMs, hours, shift }: Frame): AppIntentEntity {
  return {
    id: String(timeMs),
    title: hours.dayLabel,
    hideInSpotlight: true,
    metadata: {
      dayMs: String(hours.dayMs),
      weekMs: String(hours.weekMs),
      isTicking: String(Boolean(shift?.ticking)),
    },
  };
}

export function createAppIntents(): Shortcuts {
  return {
    setQueueHandler: handler => {
      addAppIntentListener(handler);
    },
    listQueuedActions: async () =>
      (await getPendingInvocationsAsync()).map(invocation => ({
        id: invocation.id,
        name: invocation.name,
        parameters: invocation.params,
        timeMs: Math.floor(invocation.createdAt),
      })),
    removeQueuedAction: removePendingInvocationAsync,
    publish: async ({ frames, projects }) => {
      await setEntityCatalogAsync('hours', frames.map(toHoursEntity));
      await setEntityCatalogAsync(
        'project',
        projects.map(({ id, name }) => ({ id, title: name })),
      );
    },
  };
}
