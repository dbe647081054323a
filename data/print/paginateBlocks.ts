import { sumBy } from '../../utils/arithmetic';

/** A part of a page that is never split. `html` is already escaped. */
export type PrintBlock = {
  html: string;
  height: number;
  /** Printed again above the block when it starts a page. */
  repeatedHeader?: PrintBlock[];
  isKeptWithNext?: boolean;
};

export type PrintPage = PrintBlock[];

export function createSpacer(height: number): PrintBlock {
  return { html: '', height, isKeptWithNext: true };
}

export function keepWithNext(blocks: PrintBlock[]): PrintBlock[] {
  return blocks.map(block => ({ ...block, isKeptWithNext: true }));
}

function sumHeights(blocks: PrintBlock[]): number {
  return sumBy(blocks, block => block.height);
}

/** Groups blocks that must share a page. A group never exceeds `maximumHeight` by choice. */
function groupKeptBlocks(
  blocks: PrintBlock[],
  maximumHeight: number,
): PrintBlock[][] {
  const groups: PrintBlock[][] = [];
  for (const block of blocks) {
    const group = groups.at(-1) ?? [];
    const fits = sumHeights(group) + block.height <= maximumHeight;
    if (group.at(-1)?.isKeptWithNext && fits) {
      group.push(block);
    } else {
      groups.push([block]);
    }
  }
  return groups;
}

/** Fills pages of `contentHeight` in order, starting on a new one. */
export function paginateBlocks(
  blocks: PrintBlock[],
  contentHeight: number,
): PrintPage[] {
  const pages: PrintPage[] = [];
  for (const group of groupKeptBlocks(blocks, contentHeight / 2)) {
    const page = pages.at(-1);
    if (page && sumHeights(page) + sumHeights(group) <= contentHeight) {
      page.push(...group);
    } else {
      pages.push([...(group[0]?.repeatedHeader ?? []), ...group]);
    }
  }
  return pages;
}
