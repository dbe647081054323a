import { createEmitter } from '../../../utils/createEmitter';
import type {
  ChoiceRequest,
  Dialogs,
  DialogText,
} from '../../../models/services/uiServices';
import type { Unsubscribe } from '../../../utils/createEmitter';

type OpenDialog = DialogText & {
  buttons: { label: string; isDestructive?: boolean; onPress: () => void }[];
};

export type FakeDialogs = Dialogs & {
  getOpenDialog: () => OpenDialog | undefined;
  subscribe: (listener: () => void) => Unsubscribe;
};

/** Queues dialogs for `DialogHost` to render. */
export function createFakeDialogs(): FakeDialogs {
  const queue: OpenDialog[] = [];
  const changes = createEmitter<void>();

  function showChoice<Value>({
    title,
    message,
    actions,
    cancelLabel = 'Cancel',
  }: ChoiceRequest<Value>) {
    return new Promise<Value | null>(resolve => {
      const buttons = [...actions, { value: null, label: cancelLabel }].map(
        ({ value, ...button }) => ({
          ...button,
          onPress: () => {
            queue.shift();
            changes.emit();
            resolve(value);
          },
        }),
      );
      queue.push({ title, message, buttons });
      changes.emit();
    });
  }

  return {
    choose: showChoice,
    confirm: async ({ confirmLabel, isDestructive, ...request }) =>
      (await showChoice({
        ...request,
        actions: [{ value: true, label: confirmLabel, isDestructive }],
      })) ?? false,
    alert: async text => {
      await showChoice({ ...text, actions: [], cancelLabel: 'OK' });
    },
    getOpenDialog: () => queue[0],
    subscribe: changes.subscribe,
  };
}
