import { createServerClient } from '../../sync/server/createServerClient';
import { startSync } from '../../sync/turnOnSync';
import { DEMO_SYNC_CREDENTIALS } from './demoSyncCredentials';
import type { Context } from '../../operations/context';

/** Syncs through the development server, so that a second browser can pair by a simulated scan. */
export async function turnOnDemoSync(context: Context): Promise<void> {
  const { http } = context.services;
  await createServerClient(http, DEMO_SYNC_CREDENTIALS).registerKey();
  await startSync(context, DEMO_SYNC_CREDENTIALS);
}
