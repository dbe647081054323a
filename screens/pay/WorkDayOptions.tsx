import { useEffect, useRef } from 'react';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { useFormatter } from '../../context/useFormatter';
import { formatDuration } from '../../data/format/text';
import { DAY_TYPE_LABELS } from '../../data/pay/labels';
import {
  useGetWorkDayOptionsQuery,
  useResetUnusedWorkDayMutation,
  useSaveWorkDayMutation,
} from '../../store/payApi';
import { useAction } from '../shared/useAction';
import DayTypeRow from './DayTypeRow';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { WorkDay } from '../../models/records/workDay';
import type { CalendarDate } from '../../models/time';

type Props = {
  projectId: string;
  workDate: CalendarDate;
  /** The entry being edited, so that its unsaved times decide what can be waived. */
  entry?: TimeEntry;
};

/** The day type and the waivers of one work date. Each choice is saved at once. */
export default function WorkDayOptions({ projectId, workDate, entry }: Props) {
  const { formatAmount, formatDate } = useFormatter();
  const { data } = useGetWorkDayOptionsQuery({ projectId, workDate, entry });
  const [saveWorkDay] = useSaveWorkDayMutation();
  const [resetUnusedWorkDay] = useResetUnusedWorkDayMutation();
  const { run } = useAction();
  const isChangedRef = useRef(false);

  useEffect(
    () => () => {
      if (isChangedRef.current) {
        isChangedRef.current = false;
        resetUnusedWorkDay({ projectId, workDate });
      }
    },
    [projectId, workDate, resetUnusedWorkDay],
  );

  if (!data) {
    return null;
  }
  const { workDay, terms, shortRestMinutes, suggestedDayType, isBilled } = data;
  const waivers = [
    shortRestMinutes !== null && {
      name: 'isTurnaroundWaived' as const,
      label: 'Waive short turnaround',
      description: `${formatDuration(shortRestMinutes)} of rest since your last day`,
    },
    data.mealPenaltyAmount > 0 && {
      name: 'isMealPenaltyWaived' as const,
      label: 'Waive meal penalty',
      description: `${formatAmount(data.mealPenaltyAmount)} for a late meal`,
    },
    terms.kitFee !== null && {
      name: 'isKitFeeWaived' as const,
      label: 'Waive kit fee',
      description: `${formatAmount(terms.kitFee)} a day`,
    },
  ].filter(waiver => waiver !== false);
  if (waivers.length === 0 && !terms.dayTypePercents) {
    return null;
  }

  const handleChange = (choices: Partial<WorkDay>) => {
    isChangedRef.current = true;
    run(() => saveWorkDay({ projectId, workDate, ...choices }).unwrap());
  };

  return (
    <Section title={`All of ${formatDate(workDate, 'weekdayMonthDay')}`}>
      {suggestedDayType && !isBilled && (
        <Banner
          tone="info"
          icon="calendar"
          title={`${DAY_TYPE_LABELS[suggestedDayType]} in a row`}
          message={`Your terms pay ${terms.dayTypePercents?.[suggestedDayType]}% for it.`}
          action={{
            label: 'Apply',
            onPress: () => handleChange({ dayType: suggestedDayType }),
          }}
        />
      )}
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
