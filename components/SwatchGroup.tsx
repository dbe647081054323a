import { StyleSheet, View } from 'react-native';
import type { PropsWithChildren } from 'react';
import { spacing } from '../styles/metrics';

const styles = StyleSheet.create({
  // Extends into the card's padding, so that six swatches fit at 320 points.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.sm,
  },
});

export default function SwatchGroup({ children }: PropsWithChildren) {
  return (
    <View role="radiogroup" style={styles.group}>
      {children}
    </View>
  );
}
