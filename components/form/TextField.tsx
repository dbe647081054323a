import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { size, spacing } from '../../styles/metrics';
import Input from '../Input';
import RowFrame from '../RowFrame';
import Stack from '../Stack';
import Text from '../Text';
import type { FieldProps } from './fieldProps';

const styles = StyleSheet.create({
  // The input extends over its label, so that the whole row focuses it.
  singleLine: {
    marginTop: -spacing.xxl,
    paddingTop: spacing.xxl + spacing.xxs,
    marginBottom: -spacing.md,
    paddingBottom: spacing.md,
  },
  multiline: {
    minHeight: size.multilineInput,
    paddingTop: spacing.xxs,
    textAlignVertical: 'top',
  },
});

const KEYBOARDS = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: {
    keyboardType: 'email-address',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  phone: { keyboardType: 'phone-pad' },
  url: { keyboardType: 'url', autoCapitalize: 'none', autoCorrect: false },
  digits: { keyboardType: 'number-pad' },
  code: { autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

type Props<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  string
> &
  Pick<
    TextInputProps,
    'placeholder' | 'autoFocus' | 'maxLength' | 'onSubmitEditing'
  > & {
    kind?: keyof typeof KEYBOARDS;
    description?: string;
    isMultiline?: boolean;
    isDisabled?: boolean;
  };

export default function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  kind = 'text',
  description,
  isMultiline = false,
  isDisabled = false,
  ...inputProps
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <RowFrame error={fieldState.error?.message}>
      <Stack gap="none" isFlexible>
        <Text variant="secondary" color="muted">
          {label}
        </Text>
        <Input
          {...KEYBOARDS[kind]}
          {...inputProps}
          inputRef={ref}
          accessibilityLabel={label}
          variant="body"
          value={value}
          multiline={isMultiline}
          editable={!isDisabled}
          returnKeyType={isMultiline ? 'default' : 'done'}
          style={isMultiline ? styles.multiline : styles.singleLine}
          onChangeText={onChange}
          onBlur={onBlur}
        />
        {!!description && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </Stack>
    </RowFrame>
  );
}
