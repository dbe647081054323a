import { View } from 'react-native';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { spacing } from '../styles/metrics';
import type { Spacing } from '../styles/metrics';

type Props = {
  direction?: 'column' | 'row';
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
  children: ReactNode;
};

export default function Stack({
  direction = 'column',
  gap = 'md',
  align = direction === 'row' ? 'center' : 'stretch',
  justify,
  isWrapping = false,
  isFlexible = false,
  children,
}: Props) {
  return (
    <View
      style={{
        flex: isFlexible ? 1 : undefined,
        flexDirection: direction,
        flexWrap: isWrapping ? 'wrap' : 'nowrap',
        alignItems: align,
        justifyContent: justify,
        gap: spacing[gap],
      }}
    >
      {children}
    </View>
  );
}
