import { createContext } from 'react';
import type { Formatter } from '../data/format/createFormatter';

export const FormatterContext = createContext<Formatter | null>(null);
