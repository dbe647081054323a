import { NavigationContext } from '@react-navigation/native';
import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LARGE_FONT_SCALE, size, spacing } from '../styles/metrics';
import HeaderButton from './HeaderButton';
import IconButton from './IconButton';
import Text from './Text';
import type { HeaderAction } from './HeaderButton';
import type { Action } from './types';

const styles = StyleSheet.create({
  bar: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  trailing: { minWidth: spacing.md, flexDirection: 'row' },
  // Centers the title between unequal sides, and collapses before the title is truncated.
  spacer: { flexGrow: 1, flexShrink: 100_000 },
});

export type StackHeaderProps = {
  variant: 'pushed' | 'modal';
  title?: string;
  actions?: readonly Required<Action>[];
  textAction?: HeaderAction;
  /** Replaces "Cancel" on a modal. */
  cancelLabel?: string;
  /** Replaces the navigator's `goBack`. */
  onBack?: () => void;
};

export default function StackHeader({
  variant,
  title,
  actions = [],
  textAction,
  cancelLabel = 'Cancel',
  onBack,
}: StackHeaderProps) {
  const navigation = use(NavigationContext);
  const handleBack = onBack ?? (() => navigation?.goBack());
  const [leadingWidth, setLeadingWidth] = useState(0);
  const [trailingWidth, setTrailingWidth] = useState(0);

  return (
    <View style={styles.bar}>
      <View onLayout={event => setLeadingWidth(event.nativeEvent.layout.width)}>
        {variant === 'modal' ? (
          <HeaderButton
            label={cancelLabel}
            weight="regular"
            onPress={handleBack}
          />
        ) : (
          <IconButton
            icon="chevron-left"
            accessibilityLabel="Back"
            variant="plain"
            isLarge
            onPress={handleBack}
          />
        )}
      </View>
      <View style={[styles.spacer, { flexBasis: trailingWidth }]} />
      {!!title && (
        <Text
          role="heading"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
        >
          {title}
        </Text>
      )}
      <View style={[styles.spacer, { flexBasis: leadingWidth }]} />
      <View
        style={styles.trailing}
        onLayout={event => setTrailingWidth(event.nativeEvent.layout.width)}
      >
        {actions.map(({ label, icon, onPress }) => (
          <IconButton
            key={label}
            icon={icon}
            accessibilityLabel={label}
            variant="plain"
            onPress={onPress}
          />
        ))}
        {textAction && <HeaderButton {...textAction} />}
      </View>
    </View>
  );
}
