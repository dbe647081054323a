import { use } from 'react';
import { FormatterContext } from './FormatterContext';
import type { Formatter } from '../data/format/createFormatter';

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter requires a FormatterContext provider');
  }
  return formatter;
}
