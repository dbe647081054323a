import { useFormState } from 'react-hook-form';
import Card from '../../components/Card';
import Disclosure from '../../components/Disclosure';
import NumberField from '../../components/form/NumberField';
import SwitchField from '../../components/form/SwitchField';
import { useFormatter } from '../../context/useFormatter';
import { hasCrewTerms } from '../../data/pay/forms/presets';
import { DAY_TYPE_LABELS } from '../../data/pay/labels';
import { dayTypeSchema } from '../../models/records/workDay';
import MealPenaltyFields from './MealPenaltyFields';
import { useProjectFields } from './useProjectFields';
import type { TermsValues } from '../../data/pay/forms/termsForm';

const TYPED_FIELDS: (keyof TermsValues)[] = [
  'weeklyOvertimeHours',
  'mealHours',
  'mealAmounts',
  'kitFee',
  'dayTypePercents',
];

type Props = { values: TermsValues };

/** Starts collapsed unless one of its terms is on. */
export default function CrewTermsFields({ values }: Props) {
  const { currencySymbol } = useFormatter();
  const { control } = useProjectFields();
  const { errors } = useFormState({ control });
  const isHourly = values.pricing === 'hourly';
  const hasWeeklyOvertime = isHourly && values.hasWeeklyOvertime;

  return (
    <Disclosure
      label="More pay terms"
      isInitiallyOpen={hasWeeklyOvertime || hasCrewTerms(values)}
      isForcedOpen={TYPED_FIELDS.some(name => name in errors)}
    >
      <Card>
        {isHourly ? (
          <SwitchField
            key="hasWeeklyOvertime"
            control={control}
            name="hasWeeklyOvertime"
            label="Weekly overtime"
            description="1.5× past a week’s regular hours"
          />
        ) : (
          <SwitchField
            key="dayRateIncludesOvertime"
            control={control}
            name="dayRateIncludesOvertime"
            label="Day rate includes overtime"
            description="Its hours past 8 already count as 1.5×"
          />
        )}
        {hasWeeklyOvertime && (
          <NumberField
            control={control}
            name="weeklyOvertimeHours"
            label="Weekly overtime after"
            suffix="hours"
          />
        )}
        {values.hasTurnaround && (
          <SwitchField
            control={control}
            name="isTurnaroundShortfall"
            label="Turnaround on missed rest only"
            description="Not on the whole next day"
          />
        )}
      </Card>
      <MealPenaltyFields isEnabled={values.hasMealPenalty} />
      <Card>
        <SwitchField
          control={control}
          name="hasKitFee"
          label="Kit fee"
          description="For your gear, once a day"
        />
        {values.hasKitFee && (
          <NumberField
            control={control}
            name="kitFee"
            label="Kit fee per day"
            prefix={currencySymbol}
          />
        )}
      </Card>
      <Card>
        <SwitchField
          control={control}
          name="hasDayTypes"
          label="Day types"
          description="A share of your rate on special days"
        />
        {values.hasDayTypes &&
          dayTypeSchema.options.map(dayType => (
            <NumberField
              key={dayType}
              control={control}
              name={`dayTypePercents.${dayType}`}
              label={DAY_TYPE_LABELS[dayType]}
              kind="integer"
              suffix="%"
            />
          ))}
      </Card>
    </Disclosure>
  );
}
