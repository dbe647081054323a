import { createContext } from 'react';

/** Sets the height above the safe area's bottom edge that a toast must not cover. */
export const ToastOffsetContext = createContext<(offset: number) => void>(
  () => undefined,
);
