import Card from '../../components/Card';
import ChartLegend from '../../components/charts/ChartLegend';
import HeroCard from '../../components/HeroCard';
import RowFrame from '../../components/RowFrame';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useTheme } from '../../context/useTheme';
import { LINE_LABELS } from '../../data/pay/labels';
import { useGetHoursQuery } from '../../store/systemApi';
import { MS_PER_MINUTE } from '../../utils/duration';
import QueryView from '../shared/QueryView';
import DayHoursRow from './DayHoursRow';
import type { ScreenProps } from '../../models/routes/routes';

export default function HoursScreen({ route }: ScreenProps<'Hours'>) {
  const { colors } = useTheme();
  const isWeek = route.params.period === 'week';
  // Polled, because a running timer adds to the totals.
  const query = useGetHoursQuery(undefined, {
    pollingInterval: MS_PER_MINUTE,
    refetchOnMountOrArgChange: true,
  });

  return (
    <Screen variant="pushed" title="Hours">
      <QueryView query={query}>
        {({ dayLabel, dayText, weekText, days, tierTotals }) => (
          <>
            <HeroCard>
              <Stack gap="xs" align="center">
                <Text variant="cardTitle">
                  {isWeek ? 'This week' : dayLabel}
                </Text>
                <Text variant="timer" align="center" isFitted>
                  {isWeek ? weekText : dayText}
                </Text>
                <Text align="center">
                  {isWeek ? `${dayLabel} ${dayText}` : `This week ${weekText}`}
                </Text>
              </Stack>
            </HeroCard>
            <Section
              title="By day"
              footnote="All projects, less breaks. A shift counts toward the day it started."
            >
              <Card>
                {days.map(day => (
                  <DayHoursRow key={day.name} day={day} />
                ))}
                {tierTotals.length > 0 && (
                  <RowFrame>
                    <Stack isFlexible>
                      <ChartLegend
                        items={tierTotals.map(({ tier, text }) => ({
                          label: LINE_LABELS[tier],
                          value: text,
                          color: colors.tier[tier],
                        }))}
                      />
                    </Stack>
                  </RowFrame>
                )}
              </Card>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
