import { createContext } from 'react';

/** True in a `list` body but outside its `CardList`, where nothing scrolls or pads. */
export const ListBodyContext = createContext(false);
