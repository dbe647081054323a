import { waitInForeground } from '../utils/waitInForeground';
import type { Services } from '../models/services/services';

/** Two frames at 60 Hz: the store notifies on the next one, and React then renders. */
const RENDER_DELAY_MS = 32;

/** Keeps follow-up work out of the frame of the tap that caused it. */
export function waitForRender({ appState }: Services): Promise<void> {
  return waitInForeground(appState, RENDER_DELAY_MS);
}
