import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactNode } from 'react';
import { useTheme } from '../context/useTheme';
import { size, spacing } from '../styles/metrics';
import Glyph from './Glyph';
import Icon from './Icon';
import RowFrame from './RowFrame';
import RowLabel from './RowLabel';
import Tag from './Tag';
import Text from './Text';
import { useIsLargeText } from './useIsLargeText';
import type { GlyphProps } from './Glyph';
import type { TagProps } from './Tag';

/** The length of `$9,999.99`. */
const SHORT_VALUE_LENGTH = 9;

const styles = StyleSheet.create({
  values: { maxWidth: '50%', alignItems: 'flex-end', gap: spacing.xxs },
  stackedValues: { alignItems: 'flex-start', gap: spacing.xxs },
  chevron: { marginHorizontal: -spacing.xs },
});

type Props = {
  title: string;
  subtitle?: string;
  glyph?: GlyphProps;
  /** In place of `glyph`, such as an image. */
  leading?: ReactNode;
  /** An emphasized figure. */
  value?: string;
  valueCaption?: string;
  /** The muted current value of a setting. */
  detail?: string;
  tag?: TagProps;
  hasChevron?: boolean;
  /** A control of its own, outside the row's touch target. */
  trailing?: ReactNode;
  error?: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress?: () => void;
  /** Below the subtitle. */
  children?: ReactNode;
};

export default function Row({
  title,
  subtitle,
  glyph,
  leading,
  value,
  valueCaption,
  detail,
  tag,
  hasChevron = false,
  trailing,
  error,
  accessibilityLabel = title,
  isDisabled,
  onPress,
  children,
}: Props) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < size.narrowWindow;
  const isLongValue = (value?.length ?? 0) > SHORT_VALUE_LENGTH;
  const isStacked = isLargeText || (isNarrow && isLongValue);
  const valueTexts = [value, valueCaption, detail, tag?.label].filter(Boolean);
  const align = isStacked ? 'left' : 'right';
  const values = valueTexts.length > 0 && (
    <View style={isStacked ? styles.stackedValues : styles.values}>
      {!!value && (
        <Text variant="label" align={align}>
          {value}
        </Text>
      )}
      {!!detail && (
        <Text variant="secondary" color="muted" align={align}>
          {detail}
        </Text>
      )}
      {!!valueCaption && (
        <Text variant="caption" color="muted" align={align}>
          {valueCaption}
        </Text>
      )}
      {tag && <Tag {...tag} />}
    </View>
  );

  return (
    <RowFrame
      pressable={
        onPress && {
          accessibilityLabel,
          'aria-valuetext': [subtitle, ...valueTexts]
            .filter(Boolean)
            .join(', '),
          isDisabled,
          onPress: () => onPress(),
        }
      }
      trailing={trailing}
      error={error}
    >
      {glyph ? <Glyph {...glyph} /> : leading}
      <RowLabel title={title} subtitle={subtitle}>
        {children}
        {isStacked && values}
      </RowLabel>
      {!isStacked && values}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color={colors.muted} />
        </View>
      )}
    </RowFrame>
  );
}
