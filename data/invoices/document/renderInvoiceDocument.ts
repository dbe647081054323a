import { getPageGeometry } from '../../print/geometry';
import {
  createSpacer,
  keepWithNext,
  paginateBlocks,
} from '../../print/paginateBlocks';
import { renderDocument } from '../../print/renderDocument';
import { renderClosing } from './renderClosing';
import { renderLetterhead } from './renderLetterhead';
import { renderLineTable } from './renderLineTable';
import { renderReceiptPages } from './renderReceiptPages';
import { renderSummary } from './renderSummary';
import { renderTimeSheet } from './renderTimeSheet';
import type {
  InvoicePrintContext,
  InvoicePrintInput,
  PageReferences,
} from './types';
import type { PrintDocument } from '../../../models/print';
import type { InvoiceSnapshot } from '../../../models/records/invoice';
import type { PrintBlock, PrintPage } from '../../print/paginateBlocks';

const SECTION_GAPS = { classic: 36, compact: 22 };

/** `Invoice 1042 Focus Pull LLC`, which also names the file. */
export function getInvoiceTitle({ number, business }: InvoiceSnapshot): string {
  return `Invoice ${number} ${business.name}`.trim();
}

function renderInvoiceBlocks(
  context: InvoicePrintContext,
  references: PageReferences,
): PrintBlock[] {
  const gap = SECTION_GAPS[context.snapshot.layout];
  const table = renderLineTable(context, references);
  return [
    ...renderLetterhead(context),
    createSpacer(gap),
    ...renderSummary(context),
    createSpacer(gap),
    ...table.slice(0, -1),
    // The totals never stand on a page without a line.
    ...keepWithNext(table.slice(-1)),
    createSpacer(gap / 2),
    ...renderClosing(context, references),
  ];
}

/** The invoice, then its time sheet, then its receipts. */
export function renderInvoiceDocument(input: InvoicePrintInput): PrintDocument {
  const { snapshot } = input;
  const { contentWidth, contentHeight } = getPageGeometry(snapshot.paperSize);
  const context = { ...input, width: contentWidth };
  const timeSheetPages = snapshot.hasTimeSheet
    ? paginateBlocks(renderTimeSheet(context), contentHeight)
    : [];
  const receiptPages = renderReceiptPages(context, contentHeight);

  // The invoice prints the numbers of the pages after it, which depend on its
  // own length. A longer number never shortens it, so this converges.
  function paginateInvoice(assumedPageCount: number): PrintPage[] {
    const firstReceiptPage = assumedPageCount + timeSheetPages.length + 1;
    const references = {
      timeSheet: timeSheetPages.length > 0 ? assumedPageCount + 1 : null,
      receipts: new Map(
        receiptPages.flatMap(({ mediaIds }, index) =>
          mediaIds.map(id => [id, firstReceiptPage + index] as const),
        ),
      ),
    };
    const blocks = renderInvoiceBlocks(context, references);
    const pages = paginateBlocks(blocks, contentHeight);
    return pages.length > assumedPageCount
      ? paginateInvoice(pages.length)
      : pages;
  }

  return renderDocument({
    title: getInvoiceTitle(snapshot),
    footerText: [`Invoice ${snapshot.number}`, snapshot.business.name]
      .filter(Boolean)
      .join(' · '),
    paperSize: snapshot.paperSize,
    color: snapshot.color,
    pages: [
      ...paginateInvoice(1),
      ...timeSheetPages,
      ...receiptPages.map(page => page.blocks),
    ],
  });
}
