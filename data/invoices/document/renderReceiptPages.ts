import { sumBy } from '../../../utils/arithmetic';
import { splitIntoChunks } from '../../../utils/collections';
import { escapeHtml } from '../../print/escapeHtml';
import { renderRow } from '../../print/renderRow';
import { formatLineDetail } from '../formatLine';
import { renderSectionTitle } from './renderSectionTitle';
import type { InvoicePrintContext } from './types';
import type { InvoiceLine } from '../../../models/records/invoiceContent';
import type { PrintPage } from '../../print/paginateBlocks';

const RECEIPTS_PER_PAGE = 2;
const GAP = 24;
const CAPTION_PADDING = 8;

type Receipt = { mediaId: string; imageUri: string; line: InvoiceLine };

export type ReceiptPage = { mediaIds: string[]; blocks: PrintPage };

function renderReceiptPage(
  { formatter, width }: InvoicePrintContext,
  receipts: Receipt[],
  pageHeight: number,
): PrintPage {
  const cellWidth = (width + GAP) / RECEIPTS_PER_PAGE;
  const imageWidth = cellWidth - GAP;
  const captions = renderRow(
    receipts.flatMap(({ line }) => [
      {
        width: imageWidth,
        paragraphs: [
          { text: line.description, style: 'strong' },
          {
            text: [
              formatLineDetail(formatter, line),
              formatter.formatAmount(line.amount),
            ].join(' · '),
            style: 'detail',
          },
        ],
      },
      { width: GAP },
    ]),
    { padding: CAPTION_PADDING },
  );
  const heading = [...renderSectionTitle(width, 'Receipts'), ...captions];
  const height = pageHeight - sumBy(heading, block => block.height);
  const images = receipts.flatMap(({ imageUri }) => {
    const html = `<img class="receipt" alt="" style="width:${imageWidth}px;height:${height}px" src="${escapeHtml(imageUri)}">`;
    return [{ width: imageWidth, graphic: { html, height } }, { width: GAP }];
  });
  return [...heading, ...renderRow(images)];
}

export function renderReceiptPages(
  context: InvoicePrintContext,
  pageHeight: number,
): ReceiptPage[] {
  const receipts = context.snapshot.content.lines.flatMap(line => {
    const mediaId = line.receiptMediaId ?? '';
    const imageUri = context.images.get(mediaId);
    return imageUri ? [{ mediaId, imageUri, line }] : [];
  });
  return splitIntoChunks(receipts, RECEIPTS_PER_PAGE).map(pageReceipts => ({
    mediaIds: pageReceipts.map(receipt => receipt.mediaId),
    blocks: renderReceiptPage(context, pageReceipts, pageHeight),
  }));
}
