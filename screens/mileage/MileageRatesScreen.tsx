import { useState } from 'react';
import type { ReactElement } from 'react';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { findMileageRate } from '../../data/mileage/findMileageRate';
import { useListMileageRatesQuery } from '../../store/mileageApi';
import { getYear } from '../../utils/calendarDate';
import QueryView from '../shared/QueryView';
import MileageRateSheet from './MileageRateSheet';
import type { MileageRate } from '../../models/records/mileageRate';

export default function MileageRatesScreen(): ReactElement {
  const { formatRate, formatDate, currency } = useFormatter();
  const today = useToday();
  const query = useListMileageRatesQuery();
  const [editing, setEditing] = useState<{ rate: MileageRate | null } | null>(
    null,
  );
  const currentRate = findMileageRate(query.data ?? [], today);
  const addAction = {
    label: 'Add rate',
    icon: 'plus',
    onPress: () => setEditing({ rate: null }),
  } as const;

  const renderTable = (rates: MileageRate[]) => (
    <>
      {currentRate?.isFallback && (
        <Banner
          tone="warning"
          title={`No rate for ${getYear(today)} yet`}
          message={`New trips use your latest rate, ${formatRate(currentRate.ratePerMile)}, until you add one.`}
        />
      )}
      <Section
        title="Per mile"
        footnote={`${currency === 'USD' ? 'The table starts with the IRS standard rates for business. ' : ''}A trip uses the rate in effect on its date.`}
      >
        <Card>
          {[...rates].reverse().map(rate => (
            <Row
              key={rate.id}
              title={`From ${formatDate(rate.effectiveFrom, 'full')}`}
              subtitle={
                rate.id === currentRate?.id ? 'In effect today' : undefined
              }
              value={formatRate(rate.ratePerMile)}
              hasChevron
              onPress={() => setEditing({ rate })}
            />
          ))}
        </Card>
      </Section>
    </>
  );

  return (
    <Screen variant="pushed" title="Mileage rates" actions={[addAction]}>
      <QueryView query={query}>
        {rates =>
          rates.length > 0 ? (
            renderTable(rates)
          ) : (
            <EmptyState
              icon="navigation"
              title="No rate yet"
              message="Add what you charge or deduct for each mile."
              action={{ ...addAction, label: 'Add your rate' }}
            />
          )
        }
      </QueryView>
      {editing && (
        <MileageRateSheet
          rate={editing.rate}
          rates={query.data ?? []}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
