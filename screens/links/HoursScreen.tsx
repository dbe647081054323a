import Card from '../../components/Card';
import HeroCard from '../../components/HeroCard';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import TierBar from '../../components/TierBar';
import { useGetHoursQuery } from '../../store/systemApi';
import { MS_PER_MINUTE } from '../../utils/duration';
import QueryView from '../shared/QueryView';
import type { ScreenProps } from '../../models/routes/routes';

export default function HoursScreen({ route }: ScreenProps<'Hours'>) {
  const isWeek = route.params.period === 'week';
  // Polled, because a running timer adds to the totals.
  const query = useGetHoursQuery(undefined, {
    pollingInterval: MS_PER_MINUTE,
    refetchOnMountOrArgChange: true,
  });

  return (
    <Screen variant="pushed" title="Hours">
      <QueryView query={query}>
        {({ dayLabel, dayText, weekText, days }) => (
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
                {days.map(({ name, text, bars }) => (
                  <Row
                    key={name}
                    title={name}
                    value={bars.length > 0 ? text : undefined}
                    detail={bars.length > 0 ? undefined : '–'}
                  >
                    {bars.length > 0 && (
                      <TierBar
                        total={1}
                        segments={bars.map(({ tier, fraction }) => ({
                          tier,
                          value: fraction,
                        }))}
                      />
                    )}
                  </Row>
                ))}
              </Card>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
