import { use } from 'react';
import { View } from 'react-native';
import type { ReactNode } from 'react';
import { createUseStyles } from '../context/createUseStyles';
import { radius, spacing } from '../styles/metrics';
import { SheetContext } from './SheetContext';
import Stack from './Stack';
import { SurfaceContext } from './SurfaceContext';
import Text from './Text';

const useStyles = createUseStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  // A sheet has the card's color, so rows align with its gutter instead.
  inSheet: { marginHorizontal: -spacing.lg },
}));

type Props = {
  title?: string;
  /** Beside the title, such as a `Tag`. */
  trailing?: ReactNode;
  /** For free content. Rows and fields bring their own padding. */
  isPadded?: boolean;
  children: ReactNode;
};

export default function Card({
  title,
  trailing,
  isPadded = title !== undefined,
  children,
}: Props) {
  const styles = useStyles();
  const isInSheet = use(SheetContext);

  return (
    <SurfaceContext value="card">
      <View
        style={[
          styles.card,
          isPadded && styles.padded,
          isInSheet && styles.inSheet,
        ]}
      >
        {!!title && (
          <Stack direction="row" justify="space-between" gap="sm" isWrapping>
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            {trailing}
          </Stack>
        )}
        {children}
      </View>
    </SurfaceContext>
  );
}
