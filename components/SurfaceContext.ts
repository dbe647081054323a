import { createContext } from 'react';

/** What a component is drawn on, which decides its fill and text colors. */
export const SurfaceContext = createContext<'background' | 'card' | 'hero'>(
  'background',
);
