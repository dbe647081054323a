import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import FieldError from '../../components/FieldError';
import Input from '../../components/Input';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { size } from '../../styles/metrics';
import type { ExpenseFormHandle } from './useExpenseForm';

const MAXIMUM_LENGTH = 14;
const MAXIMUM_LARGE_LENGTH = 7;

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: size.touchTarget },
});

type Props = { form: ExpenseFormHandle; autoFocus: boolean };

export default function AmountInput({ form, autoFocus }: Props): ReactElement {
  const { currencySymbol } = useFormatter();
  const { control } = form;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'amount' });
  const { field: refundField } = useController({ control, name: 'isRefund' });
  const variant = value.length > MAXIMUM_LARGE_LENGTH ? 'heading' : 'amount';

  return (
    <Stack gap="none">
      <Text variant="secondary" color="muted">
        {refundField.value ? 'Amount refunded' : 'Amount'}
      </Text>
      <Stack direction="row" gap="none">
        <Text variant={variant}>{currencySymbol}</Text>
        <Input
          inputRef={ref}
          accessibilityLabel="Amount"
          variant={variant}
          value={value}
          placeholder="0"
          autoFocus={autoFocus}
          keyboardType="decimal-pad"
          maxLength={MAXIMUM_LENGTH}
          selectTextOnFocus
          style={styles.input}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      </Stack>
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}
