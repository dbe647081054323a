import { use } from 'react';
import { useTheme } from '../context/useTheme';
import { SurfaceContext } from './SurfaceContext';

/** Returns the fill that sets a control apart from the current surface. */
export function useControlFill(): string {
  const { colors } = useTheme();
  const fills = {
    background: colors.card,
    card: colors.inset,
    hero: colors.heroInset,
  };
  return fills[use(SurfaceContext)];
}
