import { View } from 'react-native';
import { useServices } from '../context/useServices';
import Glyph from './Glyph';
import RowFrame from './RowFrame';
import RowLabel from './RowLabel';
import { useIsLargeText } from './useIsLargeText';
import type { GlyphProps } from './Glyph';

export type SwitchRowProps = {
  label: string;
  description?: string;
  glyph?: GlyphProps;
  value: boolean;
  error?: string;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
};

export default function SwitchRow({
  label,
  description,
  glyph,
  value,
  error,
  isDisabled = false,
  onChange,
}: SwitchRowProps) {
  const { Switch } = useServices();
  const isLargeText = useIsLargeText();

  return (
    <RowFrame
      error={error}
      pressable={{
        role: 'switch',
        accessibilityLabel: label,
        accessibilityHint: description,
        'aria-checked': value,
        isDisabled,
        isFadedWhenDisabled: false,
        onPress: () => onChange(!value),
      }}
    >
      {glyph && !isLargeText && <Glyph {...glyph} />}
      <RowLabel title={label} subtitle={description} isMuted={isDisabled} />
      <View aria-hidden>
        <Switch value={value} isDisabled={isDisabled} onChange={onChange} />
      </View>
    </RowFrame>
  );
}
