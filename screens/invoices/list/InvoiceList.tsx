import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import FilterPills from '../../../components/FilterPills';
import { useFormatter } from '../../../context/useFormatter';
import { useToday } from '../../../context/useToday';
import { groupSummaries } from '../../../data/invoices/describeSummary';
import { useListInvoicesInfiniteQuery } from '../../../store/invoicesApi';
import QueryView from '../../shared/QueryView';
import InvoiceRow from './InvoiceRow';
import type { Option } from '../../../components/types';
import type { InvoiceFilter } from '../../../models/invoiceSummary';

const FILTER_OPTIONS: Option<InvoiceFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'draft', label: 'Draft' },
  { value: 'sent', label: 'Sent' },
  { value: 'partial', label: 'Partial' },
  { value: 'paid', label: 'Paid' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'void', label: 'Void' },
];

const EMPTY_TITLES: Record<InvoiceFilter, string> = {
  all: 'No invoices',
  draft: 'No drafts',
  sent: 'Nothing sent and unpaid',
  partial: 'Nothing partly paid',
  paid: 'Nothing paid yet',
  overdue: 'Nothing is overdue',
  void: 'No void invoices',
};

type Props = { search: string; hero: ReactNode };

export default function InvoiceList({ search, hero }: Props) {
  const formatter = useFormatter();
  const today = useToday();
  const [filter, setFilter] = useState<InvoiceFilter>('all');
  const query = useListInvoicesInfiniteQuery({ filter, search, today });
  const sections = useMemo(
    () => groupSummaries(formatter, query.data?.pages.flat() ?? [], today),
    [formatter, query.data, today],
  );
  const showAll = { label: 'Show all', onPress: () => setFilter('all') };

  return (
    <CardList
      sections={sections}
      getKey={invoice => invoice.id}
      renderItem={invoice => <InvoiceRow invoice={invoice} />}
      header={
        <>
          {search === '' && hero}
          <FilterPills
            accessibilityLabel="Status"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      empty={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={search ? 'search' : 'file-text'}
              tone="neutral"
              title={search ? 'No invoice matches' : EMPTY_TITLES[filter]}
              message={
                search
                  ? 'Search by client, project, invoice number or PO number.'
                  : 'Invoices appear here as their status changes.'
              }
              secondaryAction={filter === 'all' ? undefined : showAll}
            />
          )}
        </QueryView>
      }
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
    />
  );
}
