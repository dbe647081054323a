import SelectRow from '../../components/SelectRow';
import { DAY_TYPE_LABELS } from '../../data/pay/labels';
import { dayTypeSchema } from '../../models/records/workDay';
import type { DayType } from '../../models/records/workDay';

type Props = {
  value: DayType | null;
  percents: Record<DayType, number>;
  isDisabled: boolean;
  onChange: (dayType: DayType | null) => void;
};

export default function DayTypeRow({ percents, ...rowProps }: Props) {
  const options = dayTypeSchema.options.map(dayType => ({
    value: dayType,
    label: DAY_TYPE_LABELS[dayType],
    description: `${percents[dayType]}% of your rate`,
  }));

  return (
    <SelectRow<DayType | null>
      {...rowProps}
      label="Day type"
      options={[{ value: null, label: 'Normal day' }, ...options]}
    />
  );
}
