import { StyleSheet } from 'react-native';
import { size } from '../styles/metrics';
import ControlRow from './ControlRow';
import IconButton from './IconButton';
import Text from './Text';
import type { ControlRowProps } from './ControlRow';

const styles = StyleSheet.create({ value: { minWidth: size.touchTarget } });

type Props = ControlRowProps & {
  value: number;
  valueText?: string;
  minimum?: number;
  maximum?: number;
  step?: number;
  onChange: (value: number) => void;
};

export default function Stepper({
  label,
  description,
  error,
  value,
  valueText = String(value),
  minimum = 0,
  maximum = Infinity,
  step = 1,
  onChange,
}: Props) {
  return (
    <ControlRow label={label} description={description} error={error}>
      <IconButton
        icon="minus"
        accessibilityLabel={`Decrease ${label}`}
        isDisabled={value <= minimum}
        onPress={() => onChange(Math.max(value - step, minimum))}
      />
      <Text
        aria-live="polite"
        variant="label"
        align="center"
        style={styles.value}
      >
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        accessibilityLabel={`Increase ${label}`}
        isDisabled={value >= maximum}
        onPress={() => onChange(Math.min(value + step, maximum))}
      />
    </ControlRow>
  );
}
