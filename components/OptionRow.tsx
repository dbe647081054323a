import { View } from 'react-native';
import { createUseStyles } from '../context/createUseStyles';
import { useTheme } from '../context/useTheme';
import { iconSize, opacity, radius, size } from '../styles/metrics';
import Glyph from './Glyph';
import Icon from './Icon';
import RowFrame from './RowFrame';
import RowLabel from './RowLabel';
import Text from './Text';
import { useIsLargeText } from './useIsLargeText';
import { useIsValueStacked } from './useIsValueStacked';
import type { GlyphProps } from './Glyph';

const useStyles = createUseStyles(({ colors }) => ({
  indicator: {
    width: iconSize.large,
    height: iconSize.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: size.outline,
    borderColor: colors.muted,
  },
  radio: { borderRadius: radius.round },
  checkbox: { borderRadius: radius.tag },
  selected: { borderColor: colors.link, backgroundColor: colors.link },
  disabled: { opacity: opacity.disabled },
}));

type Props = {
  label: string;
  description?: string;
  glyph?: GlyphProps;
  value?: string;
  variant?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export default function OptionRow({
  label,
  description,
  glyph,
  value,
  variant = 'radio',
  accessibilityLabel = label,
  isSelected,
  isDisabled,
  onPress,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isStacked = useIsValueStacked(value);
  const valueText = !!value && (
    <Text variant="label" isFitted>
      {value}
    </Text>
  );

  return (
    <RowFrame
      pressable={{
        role: variant,
        accessibilityLabel,
        'aria-valuetext': [description, value].filter(Boolean).join(', '),
        'aria-checked': isSelected,
        isDisabled,
        isFadedWhenDisabled: false,
        onPress: () => onPress(),
      }}
    >
      {glyph && !isLargeText && <Glyph {...glyph} />}
      <RowLabel title={label} subtitle={description} isMuted={isDisabled}>
        {isStacked && valueText}
      </RowLabel>
      {!isStacked && valueText}
      <View
        style={[
          styles.indicator,
          styles[variant],
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        {isSelected && (
          <Icon name="check" size={iconSize.small} color={colors.card} />
        )}
      </View>
    </RowFrame>
  );
}
