import { use } from 'react';
import { useTheme } from '../context/useTheme';
import { SurfaceContext } from './SurfaceContext';
import type { Colors } from '../styles/colors';

export type ContentColor = {
  [Name in keyof Colors]: Colors[Name] extends string ? Name : never;
}[keyof Colors];

const COLORS_REPLACED_ON_HERO: ContentColor[] = ['text', 'muted', 'link'];

/** Resolves a text or glyph color for the current surface. */
export function useContentColor(name: ContentColor): string {
  const { colors } = useTheme();
  const isOnHero = use(SurfaceContext) === 'hero';
  return isOnHero && COLORS_REPLACED_ON_HERO.includes(name)
    ? colors.onPrimary
    : colors[name];
}
