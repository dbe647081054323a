import { useFieldArray } from 'react-hook-form';
import ActionRow from '../../components/ActionRow';
import Card from '../../components/Card';
import NumberField from '../../components/form/NumberField';
import SwitchField from '../../components/form/SwitchField';
import { useFormatter } from '../../context/useFormatter';
import { MAXIMUM_MEAL_AMOUNT_COUNT } from '../../data/pay/forms/crewTermsForm';
import { useProjectFields } from './useProjectFields';

function getAmountLabel(index: number, amountCount: number): string {
  if (index < amountCount - 1) {
    return `Half hour ${index + 1}`;
  }
  return index === 0 ? 'Each half hour' : 'Each half hour after';
}

type Props = { isEnabled: boolean };

export default function MealPenaltyFields({ isEnabled }: Props) {
  const { currencySymbol } = useFormatter();
  const { control } = useProjectFields();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'mealAmounts',
  });

  return (
    <Card>
      <SwitchField
        control={control}
        name="hasMealPenalty"
        label="Meal penalty"
        description="For each half hour that a meal is late"
      />
      {isEnabled && (
        <>
          <NumberField
            control={control}
            name="mealHours"
            label="Meal due after"
            suffix="hours"
          />
          {fields.map(({ id }, index) => (
            <NumberField
              key={id}
              control={control}
              name={`mealAmounts.${index}.text`}
              label={getAmountLabel(index, fields.length)}
              prefix={currencySymbol}
            />
          ))}
          {fields.length < MAXIMUM_MEAL_AMOUNT_COUNT && (
            <ActionRow
              label="Add an amount"
              icon="plus"
              onPress={() => append({ text: '' })}
            />
          )}
          {fields.length > 1 && (
            <ActionRow
              label="Remove the last amount"
              icon="minus"
              onPress={() => remove(fields.length - 1)}
            />
          )}
        </>
      )}
    </Card>
  );
}
