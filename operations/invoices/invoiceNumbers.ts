import { findUnusedInvoiceNumber } from '../../storage/invoices/invoiceNumbers';
import { getSettings, updateSettings } from '../../storage/settings';
import { assertNumberUnused } from './assertions';
import type { Reader, Transaction } from '../../storage/database/types';
import type { Context } from '../context';

/** The counter skips numbers that are in use. */
export function getNextInvoiceNumber(reader: Reader): number {
  return findUnusedInvoiceNumber(reader, getSettings(reader).nextInvoiceNumber);
}

/** Returns the next number and advances the counter. */
export function takeInvoiceNumber(transaction: Transaction): number {
  const number = getNextInvoiceNumber(transaction);
  updateSettings(transaction, { nextInvoiceNumber: number + 1 });
  return number;
}

export function setNextInvoiceNumber(
  { database }: Context,
  number: number,
): void {
  database.write(transaction => {
    assertNumberUnused(transaction, number);
    updateSettings(transaction, { nextInvoiceNumber: number });
  });
}
