import { getInitials } from '../../format/text';
import { escapeHtml } from '../../print/escapeHtml';
import { renderRow } from '../../print/renderRow';
import type { InvoicePrintContext } from './types';
import type { PrintBlock } from '../../print/paginateBlocks';
import type { Cell } from '../../print/renderRow';

const TITLE_WIDTH = 190;
const GAP = 16;
const MAXIMUM_LOGO_ASPECT_RATIO = 2.75;
const INITIALS_FONT_RATIO = 0.38;

const LAYOUTS = {
  classic: { markSize: 56, name: 'heading', detail: 'detail', title: 'title' },
  compact: {
    markSize: 40,
    name: 'name',
    detail: 'smallDetail',
    title: 'heading',
  },
} as const;

/** The logo, or else the business's initials. */
function createMarkCell(
  { snapshot, images }: InvoicePrintContext,
  size: number,
): Cell {
  const logoUri = images.get(snapshot.logoMediaId ?? '');
  const initials = getInitials(snapshot.business.name);
  if (logoUri) {
    const html = `<img class="logo" alt="" style="height:${size}px" src="${escapeHtml(logoUri)}">`;
    return {
      width: size * MAXIMUM_LOGO_ASPECT_RATIO,
      graphic: { html, height: size },
    };
  }
  if (initials === '') {
    return { width: 0 };
  }
  const html = `<p class="initials" style="width:${size}px;line-height:${size}px;font-size:${size * INITIALS_FONT_RATIO}px">${escapeHtml(initials)}</p>`;
  return { width: size + GAP, graphic: { html, height: size } };
}

export function renderLetterhead(context: InvoicePrintContext): PrintBlock[] {
  const { business, content, number, layout } = context.snapshot;
  const styles = LAYOUTS[layout];
  const mark = createMarkCell(context, styles.markSize);
  const details = [
    business.address,
    [business.email, business.phone].filter(Boolean).join(' · '),
    business.taxId && `Tax ID ${business.taxId}`,
  ];
  const purchaseOrder = content.poNumber && ` · PO ${content.poNumber}`;

  return renderRow([
    mark,
    {
      width: context.width - mark.width - TITLE_WIDTH - GAP,
      paragraphs: [
        { text: business.name, style: styles.name },
        ...details.map(text => ({ text, style: styles.detail })),
      ],
    },
    {
      width: TITLE_WIDTH,
      align: 'right',
      paragraphs: [
        { text: 'Invoice', style: styles.title },
        { text: `No. ${number}${purchaseOrder}`, style: styles.detail },
      ],
    },
  ]);
}
