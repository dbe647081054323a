import { useGetNextInvoiceNumberQuery } from '../../../store/invoicesApi';
import QueryView from '../../shared/QueryView';
import NextInvoiceNumberForm from './NextInvoiceNumberForm';

export default function NextInvoiceNumberScreen() {
  const query = useGetNextInvoiceNumberQuery();

  return (
    <QueryView
      query={query}
      screen={{ variant: 'pushed', title: 'Next invoice number' }}
    >
      {number => <NextInvoiceNumberForm initialNumber={number} />}
    </QueryView>
  );
}
