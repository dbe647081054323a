import { getErrorText } from '../../data/errors/getErrorText';
import type { Context } from '../context';

type Refusal = { id: string; title: string; error: unknown };

/** Tells the user that work was not recorded. An alert is seen even with notifications off. */
export async function reportRefusal(
  { services }: Context,
  { id, title, error }: Refusal,
): Promise<void> {
  const message = getErrorText(error);
  if (services.appState.isForeground()) {
    // Not awaited, because it resolves only when the user dismisses it.
    services.dialogs.alert({ title, message }).catch(services.logError);
    return;
  }
  await services.notifications.show({
    id,
    title,
    body: message,
    path: 'projects',
  });
}
