import { PAPER_DIMENSIONS } from '../../models/print';
import { escapeHtml } from './escapeHtml';
import { PAGE_MARGIN, TEXT_STYLES, getPageGeometry } from './geometry';
import { RULE_HEIGHTS } from './renderRow';
import type { PrintPage } from './paginateBlocks';
import type { PaperSize, PrintDocument } from '../../models/print';
import type { ProjectColor } from '../../models/records/project';

/** The document runs no script and loads nothing but what it embeds. */
const CONTENT_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

export type DocumentOptions = {
  title: string;
  /** Printed on every page, opposite the page number. */
  footerText: string;
  paperSize: PaperSize;
  color: ProjectColor;
  pages: PrintPage[];
};

function createStylesheet(paperSize: PaperSize): string {
  const paper = PAPER_DIMENSIONS[paperSize];
  const { width, height } = getPageGeometry(paperSize);
  const textRules = Object.entries(TEXT_STYLES).map(
    ([name, style]) =>
      `.${name}{font-size:${style.size}px;height:${style.height}px;line-height:${style.height}px;font-weight:${style.weight};color:var(--${style.color})}`,
  );
  // WebKit prints at another scale than Chromium, and fits a wider body to the paper.
  return `
@page{size:${paper.width}pt ${paper.height}pt;margin:0}
*{margin:0;box-sizing:border-box;-webkit-print-color-adjust:exact;print-color-adjust:exact}
html{-webkit-text-size-adjust:none;text-size-adjust:none}
body{width:${width}px;font-family:"Mona Sans",system-ui,sans-serif;font-variant-ligatures:none}
p{white-space:pre}
.page{position:relative;height:${height}px;padding:${PAGE_MARGIN}px;background:var(--paper);overflow:hidden}
.page+.page{page-break-before:always}
.band{position:absolute;top:0;left:0;right:0;height:8px;background:var(--accent)}
footer{position:absolute;left:${PAGE_MARGIN}px;right:${PAGE_MARGIN}px;bottom:36px;display:flex;justify-content:space-between;gap:24px}
footer p:first-child{overflow:hidden;text-overflow:ellipsis}
.row{display:flex}
.row>div{flex:none}
.row>.right:last-child{margin-left:auto}
.left{text-align:left}
.right{text-align:right}
.logo{display:block;max-width:100%;object-fit:contain;object-position:left;padding-right:12px}
.initials{margin-right:12px;border-radius:22%;background:var(--text);color:var(--paper);font-weight:600;text-align:center;overflow:hidden}
.panel{border-radius:12px;background:var(--accent-tint);text-align:left}
.receipt{display:block;object-fit:contain;object-position:left top}
.thin{border-bottom:${RULE_HEIGHTS.thin}px solid var(--divider)}
.thick{border-bottom:${RULE_HEIGHTS.thick}px solid var(--text)}
${textRules.join('\n')}`;
}

/** Wraps `pages` in sheets of fixed size, each with its footer and number. */
export function renderDocument({
  title,
  footerText,
  paperSize,
  color,
  pages,
}: DocumentOptions): PrintDocument {
  const sheets = pages.map((blocks, index) => {
    const content = blocks
      .map(
        ({ html, height }) => `<div style="height:${height}px">${html}</div>`,
      )
      .join('');
    const footer = `<footer><p class="detail">${escapeHtml(footerText)}</p><p class="detail">Page ${index + 1} of ${pages.length}</p></footer>`;
    return `<section class="page"><div class="band"></div>${content}${footer}</section>`;
  });
  const head = `<meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}"><title>${escapeHtml(title)}</title><style>${createStylesheet(paperSize)}</style>`;
  return {
    title,
    html: `<!doctype html><html><head>${head}</head><body class="theme-${color}">${sheets.join('')}</body></html>`,
    paperSize,
    pageCount: pages.length,
  };
}
