import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import FilterPills from '../FilterPills';
import RowFrame from '../RowFrame';
import Stack from '../Stack';
import Text from '../Text';
import type { OptionFieldProps } from './fieldProps';

export default function PillField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  isLabelHidden = false,
}: OptionFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <RowFrame error={fieldState.error?.message}>
      <Stack gap="xs" isFlexible>
        {!isLabelHidden && (
          <Text variant="secondary" color="muted">
            {label}
          </Text>
        )}
        <FilterPills
          accessibilityLabel={label}
          options={options}
          value={field.value}
          isWrapping
          onChange={field.onChange}
        />
      </Stack>
    </RowFrame>
  );
}
