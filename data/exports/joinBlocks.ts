import type { ExportWriter, TextBlock } from './types';

const NO_LIMITS = { blockCount: Infinity, rowCount: Infinity };

/** Returns the text of each file. A file is filled up to the limits, and a block is never split. */
export function joinBlocks(
  { header, footer = '', limits = NO_LIMITS }: ExportWriter,
  blocks: TextBlock[],
): string[] {
  let file = { texts: [] as string[], rowCount: 0 };
  const files = [file];
  for (const { text, rowCount } of blocks) {
    const isFull =
      file.texts.length === limits.blockCount ||
      file.rowCount + rowCount > limits.rowCount;
    if (isFull) {
      file = { texts: [], rowCount: 0 };
      files.push(file);
    }
    file.texts.push(text);
    file.rowCount += rowCount;
  }
  return files.map(({ texts }) => [header, ...texts, footer].join(''));
}
