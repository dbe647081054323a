import type { PropsWithChildren, ReactElement } from 'react';
import ScreenVisibility from './ScreenVisibility';

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({
  children,
}: PropsWithChildren): ReactElement {
  return <ScreenVisibility>{children}</ScreenVisibility>;
}
