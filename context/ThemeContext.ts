import { createContext } from 'react';
import { lightTheme } from '../styles/theme';

export const ThemeContext = createContext(lightTheme);
