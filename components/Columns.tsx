import { Children } from 'react';
import { View } from 'react-native';
import type { ReactNode } from 'react';
import { spacing } from '../styles/metrics';
import { useIsLargeText } from './useIsLargeText';
import type { Spacing } from '../styles/metrics';

type Props = {
  /** Relative widths; equal by default. */
  weights?: readonly number[];
  gap?: Spacing;
  children: ReactNode;
};

/** Tiles or buttons side by side, stacked at large text sizes. */
export default function Columns({ weights, gap = 'sm', children }: Props) {
  const isStacked = useIsLargeText();
  return (
    <View
      style={{ flexDirection: isStacked ? 'column' : 'row', gap: spacing[gap] }}
    >
      {Children.map(children, (child, index) =>
        child ? (
          <View style={!isStacked && { flex: weights?.[index] ?? 1 }}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}
