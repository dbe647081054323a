import Card from '../../components/Card';
import HeroCard from '../../components/HeroCard';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { formatCount } from '../../data/format/text';
import { FREE_PERIOD_DAYS } from '../../data/purchase/freePeriod';

type Props = { remainingDays: number };

export default function UnlockOffer({ remainingDays }: Props) {
  const hasEnded = remainingDays === 0;

  return (
    <>
      <HeroCard>
        <Stack gap="xs">
          <Text variant="secondary">Your {FREE_PERIOD_DAYS} free days</Text>
          <Text role="heading" variant="amount">
            {hasEnded ? 'Ended' : `${formatCount(remainingDays, 'day')} left`}
          </Text>
        </Stack>
        <ProgressBar
          fraction={1 - remainingDays / FREE_PERIOD_DAYS}
          accessibilityLabel="Free days used"
        />
        <Text variant="secondary">
          {hasEnded
            ? 'Unlock to add new entries and invoices.'
            : 'After that, new entries and invoices need the unlock.'}
        </Text>
      </HeroCard>
      <Section footnote="The store shows you the price before you pay.">
        <Card>
          <Row
            glyph={{ icon: 'check', color: 'blue' }}
            title="Pay once"
            subtitle="No subscription, no account, no ads."
          />
          <Row
            glyph={{ icon: 'file-text', color: 'purple' }}
            title="No limits"
            subtitle="Every project, entry and invoice you need."
          />
          <Row
            glyph={{ icon: 'shield', color: 'green' }}
            title="Your records are never locked"
            subtitle="Viewing, clocking out, recording payments, export and backup always work."
          />
        </Card>
      </Section>
    </>
  );
}
