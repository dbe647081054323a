import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import EmptyState from '../../components/EmptyState';
import Pager from '../../components/Pager';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/SwitchRow';
import { useFormatter } from '../../context/useFormatter';
import { useSettings } from '../../context/useSettings';
import { isPaidWork } from '../../data/pay/listBreakdownRows';
import { useLoadTimeCardQuery } from '../../store/timeCardApi';
import { addDays, getYear } from '../../utils/calendarDate';
import PayBreakdown from '../pay/PayBreakdown';
import { useRequireUnlock } from '../purchase/useRequireUnlock';
import QueryView from '../shared/QueryView';
import ReviewBanner from '../time/ReviewBanner';
import MissingNameBanner from './MissingNameBanner';
import ShareTimeCardButton from './ShareTimeCardButton';
import TimeCardDayRow from './TimeCardDayRow';
import type { ScreenProps } from '../../models/routes/routes';
import type { CalendarDate } from '../../models/time';

const HEADER = { variant: 'pushed', title: 'Time card' } as const;

export default function TimeCardScreen({
  navigation,
  route,
}: ScreenProps<'TimeCard'>) {
  const { projectId } = route.params;
  const { businessName } = useSettings();
  const { formatDateRange } = useFormatter();
  const requireUnlock = useRequireUnlock();
  const [date, setDate] = useState<CalendarDate>();
  const [isPayShown, setIsPayShown] = useState(true);
  const query = useLoadTimeCardQuery({ projectId, date });

  return (
    <QueryView
      query={query}
      screen={HEADER}
      notFoundTitle="This project is no longer here"
    >
      {({ week, projectName, days }) => {
        const request = { projectId, date: week.from, isPayShown };
        const lines = days.flatMap(day => day.lines);
        const footer = days.length > 0 && (
          <Columns weights={[2, 3]}>
            <Button
              label="Preview"
              variant="secondary"
              onPress={() => navigation.navigate('TimeCardPreview', request)}
            />
            <ShareTimeCardButton request={request} />
          </Columns>
        );
        return (
          <Screen {...HEADER} footer={footer}>
            <Pager
              title={`${formatDateRange(week)}, ${getYear(week.to)}`}
              unitName="week"
              onChange={direction =>
                setDate(addDays(direction > 0 ? week.to : week.from, direction))
              }
            />
            <ReviewBanner projectId={projectId} />
            {days.length === 0 ? (
              <EmptyState
                icon="calendar"
                title="No hours this week"
                message="Pick another week, or add the days that you worked."
                action={{
                  label: 'Add entry',
                  icon: 'plus',
                  onPress: () =>
                    requireUnlock(() =>
                      navigation.navigate('EntryEdit', {
                        projectId,
                        date: week.from,
                      }),
                    ),
                }}
              />
            ) : (
              <>
                {businessName === '' && <MissingNameBanner />}
                <PayBreakdown lines={lines} caption={projectName} />
                <Card>
                  {days.map(day => (
                    <TimeCardDayRow key={day.date} day={day} />
                  ))}
                </Card>
                {isPaidWork(lines) && (
                  <Card>
                    <SwitchRow
                      label="Show pay on the PDF"
                      description="Turn off to share only hours"
                      value={isPayShown}
                      onChange={setIsPayShown}
                    />
                  </Card>
                )}
              </>
            )}
          </Screen>
        );
      }}
    </QueryView>
  );
}
