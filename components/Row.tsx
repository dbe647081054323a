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
import { useIsValueStacked } from './useIsValueStacked';
import type { GlyphProps } from './Glyph';
import type { TagProps } from './Tag';

const styles = StyleSheet.create({
  values: { maxWidth: '50%', alignItems: 'flex-end', gap: spacing.xxs },
  stackedValues: { alignItems: 'flex-start', gap: spacing.xxs },
  chevron: { marginHorizontal: -spacing.xs },
});

type Props = {
  title: string;
  subtitle?: string;
  /** For text without spaces to wrap at, such as an email address. */
  isSubtitleTruncated?: boolean;
  /** Decorative, and omitted when the text needs its space. */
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
  isSubtitleTruncated,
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
  const isGlyphHidden = isLargeText || (isNarrow && !!value && !!tag);
  const isStacked = useIsValueStacked(value);
  const valueTexts = [value, valueCaption, detail, tag?.label].filter(Boolean);
  const align = isStacked ? 'left' : 'right';
  const values = valueTexts.length > 0 && (
    <View style={isStacked ? styles.stackedValues : styles.values}>
      {!!value && (
        <Text variant="label" align={align} isFitted>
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
          isFadedWhenDisabled: false,
          onPress: () => onPress(),
        }
      }
      isGrouped={!children}
      trailing={trailing}
      error={error}
    >
      {glyph ? !isGlyphHidden && <Glyph {...glyph} /> : leading}
      <RowLabel
        title={title}
        subtitle={subtitle}
        isSubtitleTruncated={isSubtitleTruncated}
        isMuted={isDisabled}
      >
        {children}
        {isStacked && values}
      </RowLabel>
      {!isStacked && values}
      {hasChevron && !isDisabled && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color={colors.muted} isInline />
        </View>
      )}
    </RowFrame>
  );
}
