import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, StyleSheet } from 'react-native';
import type { FieldValues } from 'react-hook-form';
import { radius, size, spacing } from '../../styles/metrics';
import ControlRow from '../ControlRow';
import Text from '../Text';
import { useControlFill } from '../useControlFill';
import FittedInput from './FittedInput';
import type { InputHandle } from '../Input';
import type { FieldProps } from './fieldProps';

const MAXIMUM_LENGTH = 14;

const styles = StyleSheet.create({
  pill: {
    minWidth: size.numberInput,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
});

// The decimal keypad of iOS has no minus sign.
const KEYBOARD_TYPES = {
  decimal: 'decimal-pad',
  integer: 'number-pad',
  signed: 'numbers-and-punctuation',
} as const;

type Props<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  string
> & {
  kind?: keyof typeof KEYBOARD_TYPES;
  description?: string;
  prefix?: string;
  suffix?: string;
  placeholder?: string;
  autoFocus?: boolean;
  isDisabled?: boolean;
};

/** The form value is the typed text; the form's schema parses it. */
export default function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  kind = 'decimal',
  description,
  prefix,
  suffix,
  placeholder = '0',
  autoFocus,
  isDisabled = false,
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<InputHandle | null>(null);
  const backgroundColor = useControlFill();

  return (
    <ControlRow
      label={label}
      description={description}
      error={fieldState.error?.message}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={[styles.pill, !isDisabled && { backgroundColor }]}
        onPress={() => inputRef.current?.focus()}
      >
        {!!prefix && <Text color="muted">{prefix}</Text>}
        <FittedInput
          inputRef={input => {
            inputRef.current = input;
            ref(input);
          }}
          accessibilityLabel={label}
          value={value}
          placeholder={placeholder}
          autoFocus={autoFocus}
          editable={!isDisabled}
          keyboardType={KEYBOARD_TYPES[kind]}
          maxLength={MAXIMUM_LENGTH}
          selectTextOnFocus
          onChangeText={onChange}
          onBlur={onBlur}
        />
        {!!suffix && <Text color="muted">{suffix}</Text>}
      </Pressable>
    </ControlRow>
  );
}
