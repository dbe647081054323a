import { View } from 'react-native';
import type { PropsWithChildren } from 'react';
import { createUseStyles } from '../context/createUseStyles';
import { radius, spacing } from '../styles/metrics';
import { SurfaceContext } from './SurfaceContext';

const useStyles = createUseStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
}));

/** The blue card. Text, tags, bars and buttons inside it adapt their colors. */
export default function HeroCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <SurfaceContext value="hero">
      <View style={styles.card}>{children}</View>
    </SurfaceContext>
  );
}
