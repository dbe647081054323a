import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useToday } from '../../context/useToday';
import { useGetReceivablesQuery } from '../../store/invoicesApi';
import { useRequireUnlock } from '../purchase/useRequireUnlock';
import QueryView from '../shared/QueryView';
import SyncConflictsBanner from '../sync/SyncConflictsBanner';
import InvoiceList from './list/InvoiceList';
import ReceivablesCard from './list/ReceivablesCard';

export default function InvoicesScreen() {
  const navigation = useNavigation();
  const requireUnlock = useRequireUnlock();
  const query = useGetReceivablesQuery(useToday());
  const [searchText, setSearchText] = useState('');
  const hasInvoices = (query.data?.invoiceCount ?? 0) > 0;
  const newInvoice = {
    label: 'New invoice',
    icon: 'plus' as const,
    onPress: () =>
      requireUnlock(() => navigation.navigate('InvoiceBuilder', {})),
  };
  const search = {
    label: 'Search invoices',
    value: searchText,
    onChangeText: setSearchText,
  };

  return (
    <Screen
      variant="tab"
      title="Invoices"
      body={hasInvoices ? 'list' : 'scroll'}
      actions={hasInvoices ? [newInvoice] : []}
      search={hasInvoices ? search : undefined}
    >
      <QueryView query={query}>
        {receivables =>
          hasInvoices ? (
            <InvoiceList
              search={searchText.trim()}
              hero={
                <>
                  <SyncConflictsBanner />
                  <ReceivablesCard {...receivables} />
                </>
              }
            />
          ) : (
            <EmptyState
              icon="file-text"
              title="No invoices yet"
              message="Turn your hours, receipts and miles into a PDF, and see here who has paid."
              action={newInvoice}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
