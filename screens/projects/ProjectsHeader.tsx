import { useNavigation } from '@react-navigation/native';
import Columns from '../../components/Columns';
import StatTile from '../../components/StatTile';
import { useClockTick } from '../../context/useClockTick';
import { useFormatter } from '../../context/useFormatter';
import { useSettings } from '../../context/useSettings';
import { useToday } from '../../context/useToday';
import { formatDuration } from '../../data/format/text';
import { toAmount } from '../../data/money/arithmetic';
import { useSumWorkedMinutesQuery } from '../../store/projectsApi';
import { sumBy } from '../../utils/arithmetic';
import { getWeekRange } from '../../utils/calendarDate';
import { MS_PER_MINUTE } from '../../utils/duration';
import RecordingTripBanner from '../mileage/RecordingTripBanner';
import SyncPausedBanner from '../sync/SyncPausedBanner';
import ReviewBanner from '../time/ReviewBanner';
import TimerBanner from '../timer/TimerBanner';
import type { ProjectSummary } from '../../models/projectSummary';

type Props = { projects: ProjectSummary[] };

export default function ProjectsHeader({ projects }: Props) {
  const navigation = useNavigation();
  const { formatAmount } = useFormatter();
  const { weekStartDay } = useSettings();
  const { data: weekMinutes } = useSumWorkedMinutesQuery({
    range: getWeekRange(useToday(), weekStartDay),
    // A running timer adds to the week.
    nowMs: useClockTick(MS_PER_MINUTE),
  });
  const unbilledAmount = toAmount(
    sumBy(projects, project => project.unbilledAmount),
  );

  return (
    <>
      <SyncPausedBanner />
      <TimerBanner />
      <RecordingTripBanner />
      <ReviewBanner />
      <Columns gap="md">
        <StatTile
          label="This week"
          value={weekMinutes === undefined ? '–' : formatDuration(weekMinutes)}
          onPress={() =>
            navigation.navigate('Home', {
              screen: 'Finances',
              params: { kind: 'week' },
            })
          }
        />
        <StatTile
          label="Not invoiced"
          value={formatAmount(unbilledAmount)}
          onPress={() => navigation.navigate('InvoiceBuilder', {})}
        />
      </Columns>
    </>
  );
}
