import type { ReactNode } from 'react';
import { useToday } from '../../context/useToday';
import { useFindInvoiceDetailQuery } from '../../store/invoicesApi';
import QueryView from '../shared/QueryView';
import type { InvoiceDetail } from '../../models/invoiceSummary';

type Props = {
  invoiceId: string;
  children: (detail: InvoiceDetail) => ReactNode;
};

/** Loads an invoice for a screen that `children` renders. */
export default function InvoiceQueryView({ invoiceId, children }: Props) {
  const query = useFindInvoiceDetailQuery({ invoiceId, today: useToday() });

  return (
    <QueryView
      query={query}
      screen={{ variant: 'pushed', title: 'Invoice' }}
      notFoundTitle="This invoice is no longer here"
    >
      {children}
    </QueryView>
  );
}
