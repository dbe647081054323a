import type { ReactElement } from 'react';
import SwitchRow from '../../components/SwitchRow';
import { useFindProjectQuery } from '../../store/projectsApi';
import { useDailyRateText } from './useDailyRateText';
import type { CalendarDate } from '../../models/time';

type Props = {
  projectId: string;
  workDate: CalendarDate;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
};

export default function PerDiemSwitchRow({
  projectId,
  workDate,
  ...switchProps
}: Props): ReactElement {
  const { data: project } = useFindProjectQuery(projectId);
  const rateText = useDailyRateText(project?.perDiem ?? null, workDate);
  const isRateMissing = switchProps.value && project?.perDiem === null;

  return (
    <SwitchRow
      label="Per diem"
      description={
        isRateMissing
          ? 'Set the rate on the project, or the invoice will ask for it.'
          : rateText
      }
      {...switchProps}
    />
  );
}
