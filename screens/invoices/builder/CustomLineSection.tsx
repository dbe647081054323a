import { useFieldArray } from 'react-hook-form';
import ActionRow from '../../../components/ActionRow';
import Card from '../../../components/Card';
import NumberField from '../../../components/form/NumberField';
import TextField from '../../../components/form/TextField';
import Section from '../../../components/Section';
import { useFormatter } from '../../../context/useFormatter';
import { EMPTY_CUSTOM_LINE } from '../../../data/invoices/forms/builderForm';
import type { BuilderControl } from './useBuilderForm';

type Props = { control: BuilderControl };

export default function CustomLineSection({ control }: Props) {
  const { currencySymbol } = useFormatter();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'customLines',
  });

  return (
    <Section title="Other charges">
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            control={control}
            name={`customLines.${index}.description`}
            label="Description"
            placeholder="Prep day, lens rental, rush fee"
          />
          <NumberField
            control={control}
            name={`customLines.${index}.quantityHundredths`}
            label="Quantity"
          />
          <NumberField
            control={control}
            name={`customLines.${index}.rate`}
            label="Price each"
            prefix={currencySymbol}
          />
          <ActionRow
            label="Remove line"
            accessibilityLabel={`Remove line ${index + 1}`}
            icon="trash-2"
            isDestructive
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      <Card>
        <ActionRow
          label="Add a line"
          icon="plus"
          onPress={() => append(EMPTY_CUSTOM_LINE)}
        />
      </Card>
    </Section>
  );
}
