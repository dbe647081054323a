import { createContext } from 'react';

/** True inside a `list` body, which leaves the gutter to its content. */
export const ListBodyContext = createContext(false);
