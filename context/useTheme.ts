import { use } from 'react';
import { ThemeContext } from './ThemeContext';
import type { Theme } from '../styles/theme';

export function useTheme(): Theme {
  return use(ThemeContext);
}
