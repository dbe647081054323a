import Button from '../../components/Button';
import Card from '../../components/Card';
import HeroCard from '../../components/HeroCard';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { useSettings } from '../../context/useSettings';
import { useToday } from '../../context/useToday';
import { getLeadingTaxYear } from '../../data/tax/dueDates';
import {
  describeNextPayment,
  describeTaxStatus,
  describeUnpaidWork,
  explainNextPayment,
  listProfitLines,
  listTaxLines,
} from '../../data/tax/taxTexts';
import { useGetTaxEstimateQuery } from '../../store/taxApi';
import QueryView from '../shared/QueryView';
import TaxLinesCard from './TaxLinesCard';
import TaxYearPager from './TaxYearPager';
import type { TaxEstimate } from '../../data/tax/estimateTax';
import type { ScreenProps } from '../../models/routes/routes';

export default function TaxEstimateScreen({
  navigation,
  route,
}: ScreenProps<'TaxEstimate'>) {
  const { taxYear } = route.params;
  const formatter = useFormatter();
  const settings = useSettings();
  const today = useToday();
  const query = useGetTaxEstimateQuery({ taxYear, today });
  const isUsd = settings.currency === 'USD';
  const openRates = () => navigation.navigate('TaxRates', { taxYear });

  const renderEstimate = (estimate: TaxEstimate) => {
    const status = describeTaxStatus(estimate, today);
    const explanation = explainNextPayment(estimate, formatter);
    const paymentCount = estimate.dueDates.length;
    const isOpenYear = taxYear >= getLeadingTaxYear(today, settings.currency);
    const unpaidWork = isOpenYear && describeUnpaidWork(estimate, formatter);
    return (
      <>
        <HeroCard>
          <Stack gap="xxs">
            <Stack direction="row" justify="space-between" isWrapping>
              <Text variant="label">
                {describeNextPayment(estimate, formatter)}
              </Text>
              {status && <Tag {...status} />}
            </Stack>
            <Text variant="amount" isFitted>
              {formatter.formatAmount(estimate.nextPayment)}
            </Text>
            {paymentCount > 1 && (
              <Text variant="secondary">
                {`${formatter.formatAmount(estimate.balance)} left ÷ ${paymentCount} payments`}
              </Text>
            )}
          </Stack>
          {!!explanation && <Text variant="secondary">{explanation}</Text>}
          <Button
            label="Record tax payment"
            onPress={() =>
              navigation.navigate('TaxRecordEdit', {
                taxYear,
                type: 'quarterlyPayment',
                amount: estimate.nextPayment,
              })
            }
          />
        </HeroCard>
        <Section
          title="Money in and out"
          footnote={['Income counts in the year it’s paid.', unpaidWork]
            .filter(Boolean)
            .join(' ')}
        >
          <TaxLinesCard lines={listProfitLines(estimate)} />
        </Section>
        <Section
          title="Tax for the year"
          action={{ label: 'Adjust', onPress: openRates }}
        >
          <TaxLinesCard lines={listTaxLines(estimate, settings, formatter)} />
        </Section>
        <Section footnote="This is an estimate from your records, not tax advice.">
          <Card>
            <Row
              title={isUsd ? 'State tax' : 'Local tax'}
              subtitle={`${formatter.formatNumber(settings.stateTaxBasisPoints, 2)}% · paid separately`}
              value={formatter.formatAmount(estimate.tax.state)}
              hasChevron
              onPress={openRates}
            />
            <Row
              title="Tax records"
              subtitle={
                isUsd
                  ? 'Payments, depreciation and 1099s'
                  : 'Payments and depreciation'
              }
              hasChevron
              onPress={() => navigation.navigate('TaxRecords', { taxYear })}
            />
          </Card>
        </Section>
      </>
    );
  };

  return (
    <Screen variant="pushed" title="Tax">
      <TaxYearPager
        taxYear={taxYear}
        onChange={year => navigation.setParams({ taxYear: year })}
      />
      <QueryView query={query}>{renderEstimate}</QueryView>
    </Screen>
  );
}
