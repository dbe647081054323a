import { createContext } from 'react';

/** False in a tab that is not selected, and in a screen that another covers. */
export const ScreenVisibilityContext = createContext(true);
