import ActionRow from '../../components/ActionRow';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useFormatter } from '../../context/useFormatter';
import { sumAmounts } from '../../data/money/arithmetic';
import { TAX_RECORD_TYPES } from '../../models/records/taxRecord';
import { useListClientsQuery } from '../../store/clientsApi';
import { useListTaxRecordsQuery } from '../../store/taxApi';
import QueryView from '../shared/QueryView';
import { TAX_RECORD_TEXTS } from './taxRecordTexts';
import TaxYearPager from './TaxYearPager';
import type { TaxRecord } from '../../models/records/taxRecord';
import type { ScreenProps } from '../../models/routes/routes';

export default function TaxRecordsScreen({
  navigation,
  route,
}: ScreenProps<'TaxRecords'>) {
  const { taxYear } = route.params;
  const { currency, formatAmount, formatDate } = useFormatter();
  const query = useListTaxRecordsQuery(taxYear);
  const { data: clients } = useListClientsQuery();

  const types = TAX_RECORD_TYPES.filter(
    type => type !== 'form1099' || currency === 'USD',
  );

  const describeRecord = (record: TaxRecord) => {
    if (record.paidDate) {
      return {
        title: `Quarter ${record.quarter}`,
        subtitle: `Paid ${formatDate(record.paidDate, 'full')}`,
      };
    }
    const client = clients?.find(({ id }) => id === record.clientId);
    const linkText = client
      ? 'Counts only above their payments'
      : 'Counts in full';
    return {
      title: client?.name ?? (record.description || 'Unknown client'),
      subtitle: record.type === 'form1099' ? linkText : undefined,
    };
  };

  const renderSection = (type: TaxRecord['type'], records: TaxRecord[]) => {
    const { sectionTitle, name, hint } = TAX_RECORD_TEXTS[type];
    const openRecord = (taxRecordId?: string) =>
      navigation.navigate('TaxRecordEdit', { taxYear, type, taxRecordId });
    const isEmpty = records.length === 0;
    return (
      <Section
        key={type}
        title={sectionTitle}
        trailing={isEmpty ? undefined : formatAmount(sumAmounts(records))}
        footnote={isEmpty ? hint : undefined}
      >
        <Card>
          {records.map(record => (
            <Row
              key={record.id}
              {...describeRecord(record)}
              value={formatAmount(record.amount)}
              onPress={() => openRecord(record.id)}
            />
          ))}
          <ActionRow
            label={`Add ${name}`}
            icon="plus"
            onPress={() => openRecord()}
          />
        </Card>
      </Section>
    );
  };

  return (
    <Screen variant="pushed" title="Tax records">
      <TaxYearPager
        taxYear={taxYear}
        onChange={year => navigation.setParams({ taxYear: year })}
      />
      <QueryView query={query}>
        {records =>
          types.map(type =>
            renderSection(
              type,
              records.filter(record => record.type === type),
            ),
          )
        }
      </QueryView>
    </Screen>
  );
}
