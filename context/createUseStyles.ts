import { StyleSheet } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { darkTheme, lightTheme } from '../styles/theme';
import { useTheme } from './useTheme';
import type { Theme } from '../styles/theme';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds one style sheet per scheme; the returned hook selects between them. */
export function createUseStyles<const Styles extends NamedStyles>(
  createStyles: (theme: Theme) => Styles,
): () => Readonly<Styles> {
  const sheets = {
    light: StyleSheet.create(createStyles(lightTheme)),
    dark: StyleSheet.create(createStyles(darkTheme)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
