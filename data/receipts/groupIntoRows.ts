import { sortBy } from '../../utils/collections';
import type { RecognizedLine } from '../../models/receipt';

/** One printed row, which the reader may have returned as a label and an amount. */
export type Row = {
  text: string;
  top: number;
  bottom: number;
  /** Measures the type size. A box's height also grows with the photo's tilt. */
  characterWidth: number;
};

/** Longer input is not a receipt, and is cut to keep parsing quick. */
const MAXIMUM_LINE_COUNT = 400;
const MAXIMUM_LINE_LENGTH = 120;

function getCenterY({ top, height }: RecognizedLine): number {
  return top + height / 2;
}

function areSideBySide(first: RecognizedLine, second: RecognizedLine): boolean {
  const height = Math.min(first.height, second.height);
  const overlapWidth =
    Math.min(first.left + first.width, second.left + second.width) -
    Math.max(first.left, second.left);
  return (
    Math.abs(getCenterY(first) - getCenterY(second)) <= height / 2 &&
    overlapWidth < height
  );
}

function createRow(lines: RecognizedLine[]): Row {
  return {
    text: sortBy(lines, line => line.left)
      .map(line => line.text.slice(0, MAXIMUM_LINE_LENGTH))
      .join(' ')
      .normalize('NFKC')
      .replace(/[‘’′`]/g, "'")
      .trim(),
    top: Math.min(...lines.map(line => line.top)),
    bottom: Math.max(...lines.map(line => line.top + line.height)),
    characterWidth: Math.max(
      ...lines.map(line => line.width / Math.max(line.text.length, 1)),
    ),
  };
}

/** Returns the rows from top to bottom. */
export function groupIntoRows(lines: RecognizedLine[]): Row[] {
  const groups: RecognizedLine[][] = [];
  for (const line of sortBy(lines, getCenterY).slice(0, MAXIMUM_LINE_COUNT)) {
    const group = groups.at(-1);
    if (group?.every(member => areSideBySide(member, line))) {
      group.push(line);
    } else {
      groups.push([line]);
    }
  }
  return groups.map(createRow);
}
