import { Switch } from 'react-native';
import { useTheme } from '../context/useTheme';
import type { SwitchProps } from '../models/services/uiServices';

export default function NativeSwitch({
  value,
  isDisabled,
  onChange,
}: SwitchProps) {
  const { colors } = useTheme();
  return (
    <Switch
      value={value}
      disabled={isDisabled}
      thumbColor={colors.onPrimary}
      trackColor={{ false: colors.switchOff, true: colors.switchOn }}
      onValueChange={onChange}
    />
  );
}
