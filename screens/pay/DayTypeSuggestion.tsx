import Banner from '../../components/Banner';
import { DAY_TYPE_LABELS } from '../../data/pay/labels';
import { useGetWorkDayOptionsQuery } from '../../store/payApi';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { DayType } from '../../models/records/workDay';
import type { CalendarDate } from '../../models/time';

type Props = {
  projectId: string;
  workDate: CalendarDate;
  /** The entry being edited, which replaces its stored version. */
  entry?: TimeEntry;
  onApply: (dayType: DayType) => void;
};

/** Offers the sixth or seventh day on a date that has no day type. */
export default function DayTypeSuggestion({ onApply, ...request }: Props) {
  const { data } = useGetWorkDayOptionsQuery(request);
  const dayType = data?.suggestedDayType;

  if (!dayType || data.isBilled) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="calendar"
      title={`${DAY_TYPE_LABELS[dayType]} in a row`}
      message={`Your terms pay ${data.terms.dayTypePercents?.[dayType]}%.`}
      action={{ label: 'Apply', onPress: () => onApply(dayType) }}
    />
  );
}
