import { paginateBlocks } from './paginateBlocks';
import type { PrintBlock } from './paginateBlocks';

const PAGE_HEIGHT = 40;

function buildBlocks(
  names: string,
  fields: Partial<PrintBlock> = {},
): PrintBlock[] {
  return [...names].map(html => ({ html, height: 10, ...fields }));
}

function listPageTexts(blocks: PrintBlock[]): string[] {
  return paginateBlocks(blocks, PAGE_HEIGHT).map(page =>
    page.map(block => block.html).join(''),
  );
}

test('fills a page exactly before starting the next', () => {
  expect(listPageTexts(buildBlocks('abcde'))).toEqual(['abcd', 'e']);
});

test('repeats a header on each further page', () => {
  const header = buildBlocks('H');
  const rows = buildBlocks('abcdefg', { repeatedHeader: header });

  expect(listPageTexts([...header, ...rows])).toEqual(['Habc', 'Hdef', 'Hg']);
});

test('moves a kept block to the page of the block after it', () => {
  const heading = buildBlocks('H', { isKeptWithNext: true });

  expect(
    listPageTexts([...buildBlocks('abc'), ...heading, ...buildBlocks('d')]),
  ).toEqual(['abc', 'Hd']);
});

test('splits kept blocks that cannot share a page', () => {
  expect(
    listPageTexts(buildBlocks('abcdef', { isKeptWithNext: true })),
  ).toEqual(['abcd', 'ef']);
});
