import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useFormatter } from '../../context/useFormatter';
import FieldError from '../FieldError';
import Stack from '../Stack';
import Text from '../Text';
import FittedInput from './FittedInput';
import type { FieldProps } from './fieldProps';

const MAXIMUM_LENGTH = 14;
const MAXIMUM_DISPLAY_LENGTH = 8;

type Props<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  string
> & { autoFocus?: boolean };

/**
 * A centered amount in the user's currency. The form value is the typed text.
 * It is at least twice the body size, so it ignores the font scale.
 */
export default function LargeAmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  autoFocus,
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { currencySymbol } = useFormatter();
  const text: string = value;
  const variant = text.length > MAXIMUM_DISPLAY_LENGTH ? 'amount' : 'display';

  return (
    <Stack gap="xs" align="center">
      <Stack direction="row" gap="none">
        <Text variant={variant} allowFontScaling={false}>
          {currencySymbol}
        </Text>
        <FittedInput
          inputRef={ref}
          accessibilityLabel={label}
          variant={variant}
          allowFontScaling={false}
          value={text}
          placeholder="0"
          autoFocus={autoFocus}
          keyboardType="decimal-pad"
          maxLength={MAXIMUM_LENGTH}
          selectTextOnFocus
          onChangeText={onChange}
          onBlur={onBlur}
        />
      </Stack>
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}
