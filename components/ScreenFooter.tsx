import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ReactNode } from 'react';
import { createUseStyles } from '../context/createUseStyles';
import { columnStyle } from '../styles/columnStyle';
import { size, spacing } from '../styles/metrics';
import { SurfaceContext } from './SurfaceContext';

const useStyles = createUseStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card },
  border: { borderTopWidth: size.divider, borderTopColor: colors.divider },
  content: {
    ...columnStyle,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));

type Props = {
  isAboveTabBar: boolean;
  hasBorder: boolean;
  onHeightChange: (height: number) => void;
  children: ReactNode;
};

export default function ScreenFooter({
  isAboveTabBar,
  hasBorder,
  onHeightChange,
  children,
}: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const content = (
    <View
      style={styles.content}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );

  return isAboveTabBar ? (
    <View style={styles.border}>{content}</View>
  ) : (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.bar,
        hasBorder && styles.border,
        { paddingBottom: bottom },
      ]}
    >
      <SurfaceContext value="card">{content}</SurfaceContext>
    </KeyboardStickyView>
  );
}
