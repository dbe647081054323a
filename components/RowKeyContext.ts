import { createContext } from 'react';

/** The key of the enclosing `CardList` row, which changes when its view is recycled. */
export const RowKeyContext = createContext<string | null>(null);
