import NumberField from '../../../components/form/NumberField';
import Stepper from '../../../components/Stepper';
import { useFormatter } from '../../../context/useFormatter';
import { describePerDiemPrice } from '../../../data/invoices/describePerDiemPrice';
import { MISSING_RATE_TEXTS } from '../../../data/perDiem/missingRateTexts';
import type { BuilderFormMethods } from './useBuilderForm';
import type { ProjectPerDiemPrice } from '../../../models/invoiceDraft';

const MAXIMUM_ADDED_DAY_COUNT = 365;

type Props = {
  form: BuilderFormMethods;
  /** In the form's `perDiems`. */
  index: number;
  price: ProjectPerDiemPrice;
  label: string;
  dayAdjustment: number;
  hasTypedAmount: boolean;
};

export default function PerDiemRows({
  form: { control, setValue },
  index,
  price,
  label,
  dayAdjustment,
  hasTypedAmount,
}: Props) {
  const formatter = useFormatter();
  const { dayCount } = price;
  const isMissingRate = price.status === 'missingRate';
  const description = [
    describePerDiemPrice(formatter, price),
    dayAdjustment > 0 && `${dayAdjustment} added`,
    dayAdjustment < 0 && `${Math.min(-dayAdjustment, dayCount)} taken off`,
  ];

  return (
    <>
      <Stepper
        label={label}
        description={description.filter(Boolean).join(' · ')}
        value={Math.max(dayCount + dayAdjustment, 0)}
        maximum={dayCount + MAXIMUM_ADDED_DAY_COUNT}
        onChange={count =>
          setValue(`perDiems.${index}.dayAdjustment`, count - dayCount, {
            shouldDirty: true,
          })
        }
      />
      {(isMissingRate || hasTypedAmount) && (
        <NumberField
          control={control}
          name={`perDiems.${index}.fallbackAmount`}
          label="Daily amount"
          description={
            isMissingRate
              ? MISSING_RATE_TEXTS[price.reason]
              : 'For dates without a rate'
          }
          prefix={formatter.currencySymbol}
        />
      )}
    </>
  );
}
