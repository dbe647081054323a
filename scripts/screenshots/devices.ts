import { PHONE_VIEWPORT } from '../../test/e2e/startPreviewBrowser';
import type { CaptureOptions } from './types';

export type Device = {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
  fontScale: number;
  colorScheme: 'light' | 'dark';
};

const PHONE: Device = {
  ...PHONE_VIEWPORT,
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
  colorScheme: 'light',
};
const TALL_PHONE: Device = { ...PHONE, height: 1700 };
const SMALL_PHONE: Device = {
  ...PHONE,
  width: 320,
  height: 568,
  insets: { top: 20, bottom: 0 },
};
const TABLET: Device = {
  ...PHONE,
  width: 1024,
  height: 1366,
  insets: { top: 24, bottom: 20 },
};
const LARGE_TEXT_PHONE: Device = { ...PHONE, fontScale: 2 };

/** `large-text` and `small` run a whole flow on that one device. */
export type Mode = 'default' | 'large-text' | 'small';

/** The device on which a flow runs between captures. */
export const FLOW_DEVICES: Record<Mode, Device> = {
  default: PHONE,
  'large-text': LARGE_TEXT_PHONE,
  small: SMALL_PHONE,
};

/** The devices of one capture, by file name suffix. */
export function getCaptureDevices(
  mode: Mode,
  { isMainScreen = false, isTall = false }: CaptureOptions,
): Record<string, Device> {
  if (mode === 'large-text') {
    return {
      large: LARGE_TEXT_PHONE,
      'large-tall': { ...LARGE_TEXT_PHONE, height: 2200 },
    };
  }
  if (mode === 'small') {
    return { small: SMALL_PHONE };
  }
  const phone = isTall ? TALL_PHONE : PHONE;
  return {
    light: phone,
    dark: { ...phone, colorScheme: 'dark' },
    ...(isMainScreen && {
      large: LARGE_TEXT_PHONE,
      small: SMALL_PHONE,
      tablet: TABLET,
    }),
  };
}
