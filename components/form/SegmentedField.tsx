import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import RowFrame from '../RowFrame';
import SegmentedControl from '../SegmentedControl';
import Stack from '../Stack';
import Text from '../Text';
import type { OptionFieldProps } from './fieldProps';

export default function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  isLabelHidden = false,
}: OptionFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <RowFrame error={fieldState.error?.message}>
      <Stack gap="sm" isFlexible>
        {!isLabelHidden && (
          <Text variant="secondary" color="muted">
            {label}
          </Text>
        )}
        <SegmentedControl
          accessibilityLabel={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      </Stack>
    </RowFrame>
  );
}
