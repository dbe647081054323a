import { getYear } from '../../utils/calendarDate';
import { formatDuration } from '../format/text';
import { summarizeTerms } from '../pay/labels';
import { isPaidWork } from '../pay/listBreakdownRows';
import { getPageGeometry } from '../print/geometry';
import { createSpacer, paginateBlocks } from '../print/paginateBlocks';
import { renderDocument } from '../print/renderDocument';
import { joinBlocks, renderLines, renderRow } from '../print/renderRow';
import { renderDaysTable } from './renderDaysTable';
import { renderPayTable } from './renderPayTable';
import type { TimeCard } from './timeCard';
import type { PaperSize, PrintDocument } from '../../models/print';
import type { Settings } from '../../models/records/settings';
import type { Formatter } from '../format/createFormatter';
import type { PrintBlock } from '../print/paginateBlocks';
import type { Cell } from '../print/renderRow';

const SECTION_GAP = 20;
const COLUMN_GAP = 24;
const SIGNATURE_HEIGHT = 40;

type TimeCardOptions = {
  isPayShown: boolean;
  settings: Pick<Settings, 'businessName' | 'businessEmail' | 'invoiceColor'>;
  paperSize: PaperSize;
  formatter: Formatter;
};

/** Equal columns of a label above its value. */
function renderFacts(facts: [string, string][], width: number): PrintBlock[] {
  const shownFacts = facts.filter(([, value]) => value !== '');
  return renderRow(
    shownFacts.flatMap(([label, value]) => [
      {
        width: width / shownFacts.length - COLUMN_GAP,
        paragraphs: [
          { text: label, style: 'label' as const },
          { text: value, style: 'name' as const },
        ],
      },
      { width: COLUMN_GAP },
    ]),
  );
}

function renderSignatures(width: number): PrintBlock[] {
  const columnWidth = (width - COLUMN_GAP) / 2;
  const line = {
    html: `<div style="width:${columnWidth}px;height:${SIGNATURE_HEIGHT}px;border-bottom:1px solid var(--text)"></div>`,
    height: SIGNATURE_HEIGHT,
  };
  const createCell = (text: string): Cell => ({
    width: columnWidth,
    graphic: joinBlocks([
      line,
      ...renderLines([{ text, style: 'label' }], columnWidth),
    ]),
  });
  return renderRow([
    createCell('Signature and date'),
    { width: COLUMN_GAP },
    createCell('Approved by'),
  ]);
}

export function renderTimeCard(
  card: TimeCard,
  { isPayShown, settings, paperSize, formatter }: TimeCardOptions,
): PrintDocument {
  const { contentWidth: width, contentHeight } = getPageGeometry(paperSize);
  const lines = card.days.flatMap(day => day.lines);
  const hasPay = isPayShown && isPaidWork(lines);
  const period = `${formatter.formatDateRange(card.week)}, ${getYear(card.week.to)}`;
  const rates = new Set(card.terms.map(it => summarizeTerms(it, formatter)));

  const blocks = [
    ...renderRow([
      {
        width: width * 0.6,
        paragraphs: [
          { text: settings.businessName, style: 'heading' },
          { text: settings.businessEmail, style: 'detail' },
        ],
      },
      {
        width: width * 0.4,
        align: 'right',
        paragraphs: [
          { text: 'Time card', style: 'title' },
          { text: period, style: 'body' },
        ],
      },
    ]),
    createSpacer(SECTION_GAP),
    ...renderFacts(
      [
        ['Project', card.projectName],
        ['Client', card.clientName],
        ['Rounding', card.roundingSteps.map(formatDuration).join(', ')],
        ['Rate', hasPay ? [...rates].join(', then ') : ''],
      ],
      width,
    ),
    createSpacer(SECTION_GAP),
    ...renderDaysTable(card.days, { width, hasPay, formatter }),
    // Before the pay table, so that they stay on the page of the hours that they approve.
    ...renderSignatures(width),
    ...(hasPay
      ? [createSpacer(SECTION_GAP), ...renderPayTable(lines, width, formatter)]
      : []),
  ];
  return renderDocument({
    title: `Time card ${card.week.from} ${card.projectName}`,
    footerText: `${card.projectName} · ${period}`,
    paperSize,
    color: settings.invoiceColor,
    pages: paginateBlocks(blocks, contentHeight),
  });
}
