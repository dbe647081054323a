import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { forEachInSteps } from '../../utils/steps';
import { listVersions } from '../database/listVersions';
import {
  billedRecords,
  doubleBilledRecords,
  openInvoices,
} from '../tables/invoiceTables';
import { unbilledReimbursementIndex } from './unbilledReimbursements';
import type { DerivedIndex } from '../database/types';

const DELETE_BILLED_RECORDS = 'delete from "billedRecords" where invoiceId = ?';
const INSERT_BILLED_RECORDS =
  'insert into "billedRecords" (recordId, invoiceId) select distinct value, ? from json_each(?)';

const billedRecordIndex: DerivedIndex = {
  tables: [billedRecords],
  update: ({ executeSql }, changes) =>
    forEachInSteps(changes.list('invoices'), ({ before, after }) => {
      if (before) {
        executeSql(DELETE_BILLED_RECORDS, [before.id]);
      }
      if (after && !after.isVoid) {
        const { recordIds } = getInvoiceContent(after);
        executeSql(INSERT_BILLED_RECORDS, [
          after.id,
          JSON.stringify(recordIds),
        ]);
      }
    }),
};

const IN_ID_LIST = 'in (select value from json_each(?))';
const DELETE_OPEN_INVOICES = `delete from "openInvoices" where invoiceId ${IN_ID_LIST}`;
const INSERT_OPEN_INVOICES = `insert into "openInvoices" (invoiceId, balance)
  select id, total - (select coalesce(sum(amount), 0) from "payments" where invoiceId = invoices.id) as balance
  from "invoices" where id ${IN_ID_LIST} and not isVoid and balance > 0`;

const DELETE_DOUBLE_BILLED = `delete from "doubleBilledRecords" where recordId ${IN_ID_LIST}`;
const INSERT_DOUBLE_BILLED = `insert into "doubleBilledRecords" (recordId)
  select recordId from "billedRecords" where recordId ${IN_ID_LIST} group by recordId having count(*) > 1`;

const doubleBilledRecordIndex: DerivedIndex = {
  tables: [doubleBilledRecords],
  update: ({ executeSql }, changes) => {
    const recordIds = listVersions(changes.list('invoices')).flatMap(
      invoice => getInvoiceContent(invoice).recordIds,
    );
    if (recordIds.length > 0) {
      executeSql(DELETE_DOUBLE_BILLED, [JSON.stringify(recordIds)]);
      executeSql(INSERT_DOUBLE_BILLED, [JSON.stringify(recordIds)]);
    }
  },
};

const openInvoiceIndex: DerivedIndex = {
  tables: [openInvoices],
  update: ({ executeSql }, changes) => {
    const invoiceIds = [
      ...listVersions(changes.list('invoices')).map(({ id }) => id),
      ...listVersions(changes.list('payments')).map(it => it.invoiceId),
    ];
    if (invoiceIds.length > 0) {
      executeSql(DELETE_OPEN_INVOICES, [JSON.stringify(invoiceIds)]);
      executeSql(INSERT_OPEN_INVOICES, [JSON.stringify(invoiceIds)]);
    }
  },
};

export const INVOICE_INDEXES: DerivedIndex[] = [
  billedRecordIndex,
  doubleBilledRecordIndex,
  openInvoiceIndex,
  unbilledReimbursementIndex,
];
