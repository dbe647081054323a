import { createContext } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Reports the scroll events of a body to its `Screen`. */
export const ScrollHandlerContext =
  createContext<ScrollViewProps['onScroll']>(undefined);
