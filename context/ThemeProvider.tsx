import { useColorScheme } from 'react-native';
import type { PropsWithChildren } from 'react';
import { darkTheme, lightTheme } from '../styles/theme';
import { ThemeContext } from './ThemeContext';

export default function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
