import type { Context } from '../context';

/**
 * Opens the share sheet once the app is in the foreground. Android blocks an
 * activity that starts from the background, and `shareFile` would never settle.
 */
export async function shareInForeground(
  { services: { appState, shareFile } }: Context,
  uri: string,
  mimeType: string,
): Promise<void> {
  if (!appState.isForeground()) {
    await new Promise<void>(resolve => {
      const unsubscribe = appState.subscribe(isForeground => {
        if (isForeground) {
          unsubscribe();
          resolve();
        }
      });
    });
  }
  await shareFile(uri, mimeType);
}
