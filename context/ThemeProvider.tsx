import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../styles/theme';
import { ThemeContext } from './ThemeContext';
import type { PropsWithChildren } from 'react';

export default function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
