import {
  chooseLogo,
  printSampleInvoice,
} from '../operations/invoices/branding';
import { findInvoiceDetail } from '../operations/invoices/getInvoiceDetail';
import {
  getNextInvoiceNumber,
  setNextInvoiceNumber,
} from '../operations/invoices/invoiceNumbers';
import { listBillableItems } from '../operations/invoices/listBillableItems';
import { listOverbilledDates } from '../operations/invoices/listOverbilledDates';
import { markInvoiceSent } from '../operations/invoices/markInvoiceSent';
import {
  deletePayment,
  restorePayment,
  savePayment,
} from '../operations/invoices/payments';
import { printInvoice } from '../operations/invoices/printInvoice';
import { saveReminderDays } from '../operations/invoices/reminders';
import {
  deleteInvoice,
  restoreInvoice,
  voidInvoice,
} from '../operations/invoices/removeInvoice';
import { saveInvoiceDraft } from '../operations/invoices/saveInvoiceDraft';
import {
  emailInvoice,
  emailReminder,
  markReminderSent,
  shareInvoice,
  shareSentPdf,
} from '../operations/invoices/sendInvoice';
import {
  quoteInvoice,
  startInvoiceDraft,
} from '../operations/invoices/startInvoiceDraft';
import { waiveAdjustment } from '../operations/invoices/waiveAdjustment';
import { MEDIA } from '../operations/media';
import {
  getReceivables,
  listInvoiceSummaries,
} from '../storage/invoices/invoiceSummaries';
import { api } from './api';
import {
  defineAsyncQuery,
  defineMutation,
  definePagedQuery,
  defineQuery,
} from './defineEndpoints';
import type { CalendarDate } from '../models/time';
import type { InvoiceQuery } from '../storage/invoices/invoiceSummaries';

/** For results that are large, or that depend on today's date. */
const NOT_RETAINED = { keepUnusedDataFor: 0 };

const PRINTED_TABLES = ['invoices', 'payments', 'clients', 'settings', MEDIA];

export const {
  useListInvoicesInfiniteQuery,
  useGetReceivablesQuery,
  useFindInvoiceDetailQuery,
  useListOverbilledDatesQuery,
  useGetInvoiceDocumentQuery,
  useStartInvoiceDraftQuery,
  useListBillableItemsQuery,
  useWaiveAdjustmentMutation,
  useQuoteInvoiceQuery,
  useSaveInvoiceDraftMutation,
  useEmailInvoiceMutation,
  useShareInvoiceMutation,
  useShareSentPdfMutation,
  useMarkInvoiceSentMutation,
  useEmailReminderMutation,
  useMarkReminderSentMutation,
  useSaveReminderDaysMutation,
  useVoidInvoiceMutation,
  useDeleteInvoiceMutation,
  useRestoreInvoiceMutation,
  useSavePaymentMutation,
  useDeletePaymentMutation,
  useRestorePaymentMutation,
  useGetNextInvoiceNumberQuery,
  useSetNextInvoiceNumberMutation,
  useGetSampleInvoiceQuery,
  useChooseLogoMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listInvoices: build.infiniteQuery(
      definePagedQuery(({ database }, query: InvoiceQuery, page) =>
        listInvoiceSummaries(database, query, page),
      ),
    ),
    getReceivables: build.query(
      defineQuery(({ database }, today: CalendarDate) =>
        getReceivables(database, today),
      ),
    ),
    findInvoiceDetail: build.query(
      // `today` is part of the cache key, so that the status follows the date.
      defineQuery(
        (context, { invoiceId }: { invoiceId: string; today: CalendarDate }) =>
          findInvoiceDetail(context, invoiceId),
      ),
    ),
    listOverbilledDates: build.query(defineQuery(listOverbilledDates)),
    getInvoiceDocument: build.query({
      ...NOT_RETAINED,
      ...defineAsyncQuery(PRINTED_TABLES, async (context, id: string) => {
        const detail = findInvoiceDetail(context, id);
        return detail && printInvoice(context, detail);
      }),
    }),
    startInvoiceDraft: build.query({
      ...NOT_RETAINED,
      ...defineQuery(startInvoiceDraft),
    }),
    listBillableItems: build.query({
      ...NOT_RETAINED,
      ...defineQuery(listBillableItems),
    }),
    waiveAdjustment: build.mutation(defineMutation(waiveAdjustment)),
    quoteInvoice: build.query({
      ...NOT_RETAINED,
      ...defineQuery(quoteInvoice),
    }),
    saveInvoiceDraft: build.mutation(defineMutation(saveInvoiceDraft)),
    emailInvoice: build.mutation(defineMutation(emailInvoice)),
    shareInvoice: build.mutation(defineMutation(shareInvoice)),
    shareSentPdf: build.mutation(defineMutation(shareSentPdf)),
    markInvoiceSent: build.mutation(defineMutation(markInvoiceSent)),
    emailReminder: build.mutation(defineMutation(emailReminder)),
    markReminderSent: build.mutation(defineMutation(markReminderSent)),
    saveReminderDays: build.mutation(defineMutation(saveReminderDays)),
    voidInvoice: build.mutation(defineMutation(voidInvoice)),
    deleteInvoice: build.mutation(defineMutation(deleteInvoice)),
    restoreInvoice: build.mutation(defineMutation(restoreInvoice)),
    savePayment: build.mutation(defineMutation(savePayment)),
    deletePayment: build.mutation(defineMutation(deletePayment)),
    restorePayment: build.mutation(defineMutation(restorePayment)),
    getNextInvoiceNumber: build.query(
      defineQuery(({ database }) => getNextInvoiceNumber(database)),
    ),
    setNextInvoiceNumber: build.mutation(defineMutation(setNextInvoiceNumber)),
    getSampleInvoice: build.query({
      ...NOT_RETAINED,
      ...defineAsyncQuery(PRINTED_TABLES, printSampleInvoice),
    }),
    chooseLogo: build.mutation(defineMutation(chooseLogo)),
  }),
});
