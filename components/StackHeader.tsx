import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { LARGE_FONT_SCALE, size, spacing } from '../styles/metrics';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';
import type { FontWeight } from '../styles/typography';
import type { Action } from './types';

const styles = StyleSheet.create({
  bar: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flexGrow: 1, flexBasis: size.headerSide, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  wideSide: { flexBasis: size.wideHeaderSide },
  textButton: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});

type TextButtonProps = Omit<Action, 'icon'> & {
  weight?: FontWeight;
  isDisabled?: boolean;
};

function TextButton({ label, weight, isDisabled, onPress }: TextButtonProps) {
  return (
    <Touchable
      accessibilityLabel={label}
      isDisabled={isDisabled}
      style={styles.textButton}
      onPress={() => onPress()}
    >
      <Text
        variant="header"
        weight={weight}
        color="link"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export type StackHeaderProps = {
  variant: 'pushed' | 'modal';
  title?: string;
  actions?: readonly Required<Action>[];
  textAction?: Omit<TextButtonProps, 'weight'>;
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
  const sideStyle = [
    styles.side,
    actions.length > 0 && textAction && styles.wideSide,
  ];

  return (
    <View style={styles.bar}>
      <View style={sideStyle}>
        {variant === 'modal' ? (
          <TextButton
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
      <View style={[sideStyle, styles.trailing]}>
        {actions.map(({ label, icon, onPress }) => (
          <IconButton
            key={label}
            icon={icon}
            accessibilityLabel={label}
            variant="plain"
            onPress={onPress}
          />
        ))}
        {textAction && <TextButton {...textAction} />}
      </View>
    </View>
  );
}
