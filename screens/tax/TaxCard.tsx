import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import Stack from '../../components/Stack';
import StatTile from '../../components/StatTile';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { getLeadingTaxYear, isFilingSeason } from '../../data/tax/dueDates';
import {
  describeNextPayment,
  describeTaxStatus,
  describeUnpaidWork,
  explainNextPayment,
} from '../../data/tax/taxTexts';
import { useGetTaxEstimateQuery } from '../../store/taxApi';
import { getYear } from '../../utils/calendarDate';
import QueryView from '../shared/QueryView';
import ReturnBalanceBanner from './ReturnBalanceBanner';

export default function TaxCard() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { currency, formatAmount } = formatter;
  const taxYear = getLeadingTaxYear(today, currency);
  const query = useGetTaxEstimateQuery({ taxYear, today });
  const isReturnDue =
    currency === 'USD' && taxYear === getYear(today) && isFilingSeason(today);
  const openEstimate = () => navigation.navigate('TaxEstimate', { taxYear });
  const openRecords = () => navigation.navigate('TaxRecords', { taxYear });

  return (
    <QueryView query={query}>
      {estimate => {
        const status = describeTaxStatus(estimate, today);
        const notes = [
          explainNextPayment(estimate, formatter),
          describeUnpaidWork(estimate, formatter),
        ].filter(note => note !== null);
        return (
          <Card
            title={currency === 'USD' ? 'Quarterly tax' : 'Tax to set aside'}
            trailing={status && <Tag {...status} />}
          >
            <Columns>
              <StatTile
                label={describeNextPayment(estimate, formatter)}
                value={formatAmount(estimate.nextPayment)}
                onPress={openEstimate}
              />
              <StatTile
                label={`Paid for ${taxYear}`}
                value={formatAmount(estimate.paid)}
                onPress={openRecords}
              />
            </Columns>
            {isReturnDue && <ReturnBalanceBanner taxYear={taxYear - 1} />}
            {notes.map(note => (
              <Text key={note} variant="secondary" color="muted">
                {note}
              </Text>
            ))}
            <Stack direction="row" justify="space-around" gap="none" isWrapping>
              <Button
                variant="plain"
                label="See the math"
                onPress={openEstimate}
              />
              <Button
                variant="plain"
                label="Tax records"
                onPress={openRecords}
              />
            </Stack>
          </Card>
        );
      }}
    </QueryView>
  );
}
