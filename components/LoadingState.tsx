import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { createUseStyles } from '../context/createUseStyles';
import { durationMs, radius, size, spacing } from '../styles/metrics';
import Card from './Card';
import RowFrame from './RowFrame';
import Stack from './Stack';
import StateFrame from './StateFrame';

const useStyles = createUseStyles(({ colors }) => ({
  glyph: {
    width: size.glyph,
    height: size.glyph,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  line: {
    height: spacing.md,
    borderRadius: radius.tag,
    backgroundColor: colors.divider,
  },
}));

const TITLE_WIDTHS = ['60%', '75%', '50%', '65%'] as const;

export default function LoadingState() {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsVisible(true),
      durationMs.skeletonDelay,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <StateFrame>
      <View accessible role="progressbar" aria-label="Loading">
        {isVisible && (
          <Card>
            {TITLE_WIDTHS.map(width => (
              <RowFrame key={width}>
                <View style={styles.glyph} />
                <Stack gap="sm" isFlexible>
                  <View style={[styles.line, { width }]} />
                  <View style={[styles.line, { width: '35%' }]} />
                </Stack>
              </RowFrame>
            ))}
          </Card>
        )}
      </View>
    </StateFrame>
  );
}
