import type { Page } from 'playwright-core';
import type { PreviewOptions } from '../../test/e2e/startPreviewBrowser';

export type CaptureOptions = {
  /** Also captures the screen at 320 points wide, with 200% text and on a tablet. */
  isMainScreen?: boolean;
  /** Makes the phone tall, so that a long screen shows whole. */
  isTall?: boolean;
};

/** Saves the current screen in light and dark as `screenshots/<flow>/<name>-….png`. */
export type Capture = (name: string, options?: CaptureOptions) => Promise<void>;

/** A walk through the app on a new simulated device. */
export type Flow = PreviewOptions & {
  name: string;
  run: (page: Page, capture: Capture) => Promise<void>;
};
