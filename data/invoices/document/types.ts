import type { InvoiceDetail } from '../../../models/invoiceSummary';
import type { Formatter } from '../../format/createFormatter';

export type InvoicePrintInput = Pick<
  InvoiceDetail,
  'snapshot' | 'state' | 'payments'
> & {
  formatter: Formatter;
  /** Data URIs by media id. An image that is absent is left out. */
  images: ReadonlyMap<string, string>;
};

/** `width` is that of the page's content. */
export type InvoicePrintContext = InvoicePrintInput & { width: number };

/** The numbers of the pages that the invoice refers to. */
export type PageReferences = {
  timeSheet: number | null;
  receipts: ReadonlyMap<string, number>;
};
