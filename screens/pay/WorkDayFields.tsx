import Card from '../../components/Card';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { useFormatter } from '../../context/useFormatter';
import { formatDuration } from '../../data/format/text';
import { pickChangedFields } from '../../data/projects/pickChangedFields';
import { useGetWorkDayOptionsQuery } from '../../store/payApi';
import DayTypeRow from './DayTypeRow';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { WorkDayChanges } from '../../models/records/workDay';
import type { CalendarDate } from '../../models/time';

type Props = {
  projectId: string;
  workDate: CalendarDate;
  /** The entry being edited, so that its unsaved times decide what can be waived. */
  entry?: TimeEntry;
  changes: WorkDayChanges;
  onChange: (changes: WorkDayChanges) => void;
};

/** The day type and the waivers of one work date, with the unsaved `changes` applied. */
export default function WorkDayFields({
  changes,
  onChange,
  ...request
}: Props) {
  const { formatAmount, formatDate } = useFormatter();
  const { data } = useGetWorkDayOptionsQuery(request);

  if (!data) {
    return null;
  }
  const { terms, shortRestMinutes, mealPenaltyAmount, isBilled } = data;
  const workDay = { ...data.workDay, ...changes };
  const handleChange = (fields: WorkDayChanges) =>
    onChange(pickChangedFields(data.workDay, { ...changes, ...fields }));
  // A waiver has a description while its charge applies. One that is on stays visible.
  const waivers = [
    {
      name: 'isTurnaroundWaived' as const,
      label: 'Waive short turnaround',
      description:
        shortRestMinutes === null
          ? undefined
          : `${formatDuration(shortRestMinutes)} of rest since your last day`,
    },
    {
      name: 'isMealPenaltyWaived' as const,
      label: 'Waive meal penalty',
      description:
        mealPenaltyAmount === 0
          ? undefined
          : `${formatAmount(mealPenaltyAmount)} for a late meal`,
    },
    {
      name: 'isKitFeeWaived' as const,
      label: 'Waive kit fee',
      description:
        terms.kitFee === null
          ? undefined
          : `${formatAmount(terms.kitFee)} a day`,
    },
  ].filter(({ name, description }) => description || workDay[name]);
  if (waivers.length === 0 && !terms.dayTypePercents) {
    return null;
  }

  return (
    <Section
      title={`All of ${formatDate(request.workDate, 'weekdayMonthDay')}`}
    >
      <Card>
        {terms.dayTypePercents && (
          <DayTypeRow
            value={workDay.dayType}
            percents={terms.dayTypePercents}
            isDisabled={isBilled}
            onChange={dayType => handleChange({ dayType })}
          />
        )}
        {waivers.map(({ name, ...rowProps }) => (
          <SwitchRow
            key={name}
            {...rowProps}
            value={workDay[name]}
            isDisabled={isBilled}
            onChange={isWaived => handleChange({ [name]: isWaived })}
          />
        ))}
      </Card>
    </Section>
  );
}
