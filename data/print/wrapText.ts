import { sumBy } from '../../utils/arithmetic';

/** Mona Sans Bold advance widths in em, rounded up. All digits share the widest. */
const CHARACTERS_BY_WIDTH: [number, string][] = [
  [0.25, " \u00a0',.:;’"],
  [0.3, '!I`ijl|·'],
  [0.4, '()[]f*'],
  [0.45, '"-/J\\rt{}'],
  [0.55, '_sz'],
  [0.6, '+<=>?L^cevy~–−×'],
  [0.65, '0123456789EFTZabdghknopqux'],
  [0.7, '#$PS'],
  [0.75, 'ABKRUY'],
  [0.8, '&CDHNVX'],
  [0.85, 'GOQw'],
  [0.95, '%@M'],
  [1.05, 'mW'],
];
const WIDTH_BY_CHARACTER: ReadonlyMap<string, number> = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([width, characters]) =>
    [...characters].map(character => [character, width] as const),
  ),
);

// Other scripts print in a system font, so their widths are upper estimates.
const NARROW_SCRIPT_PATTERN = /^[\u0370-\u03ff\u0430-\u06ff]/;
const NARROW_SCRIPT_WIDTH = 0.8;
const OTHER_WIDTH = 1.05;
const EMOJI_WIDTH = 1.4;

/** A character with its combining marks, which a line break must not separate. */
const GRAPHEME_PATTERN = /\P{M}\p{M}*|\p{M}+/gu;

function getCharacterWidth(character: string): number {
  const width =
    WIDTH_BY_CHARACTER.get(character) ??
    WIDTH_BY_CHARACTER.get(character.normalize('NFD').charAt(0));
  if (width !== undefined) {
    return width;
  }
  if (character.length > 1) {
    return EMOJI_WIDTH;
  }
  return NARROW_SCRIPT_PATTERN.test(character)
    ? NARROW_SCRIPT_WIDTH
    : OTHER_WIDTH;
}

/** Returns an upper estimate of the width of one line, in the unit of `fontSize`. */
export function measureText(text: string, fontSize: number): number {
  return sumBy([...text], getCharacterWidth) * fontSize;
}

function wrapParagraph(
  paragraph: string,
  fontSize: number,
  maximumWidth: number,
): string[] {
  if (measureText(paragraph, fontSize) <= maximumWidth) {
    return [paragraph];
  }
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const word of paragraph.split(/(?= )/)) {
    const isTooLong = measureText(word, fontSize) > maximumWidth;
    const pieces = isTooLong ? (word.match(GRAPHEME_PATTERN) ?? []) : [word];
    for (const piece of pieces) {
      const width = measureText(piece, fontSize);
      if (line !== '' && lineWidth + width > maximumWidth) {
        lines.push(line);
        line = piece.trimStart();
        lineWidth = measureText(line, fontSize);
      } else {
        line += piece;
        lineWidth += width;
      }
    }
  }
  return [...lines, line];
}

/**
 * Breaks `text` into lines no wider than `maximumWidth`. Breaking here, and not
 * in the web view, makes every block's height known before it is printed.
 */
export function wrapText(
  text: string,
  fontSize: number,
  maximumWidth: number,
): string[] {
  return text
    .replaceAll('\t', ' ')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .flatMap(paragraph => wrapParagraph(paragraph, fontSize, maximumWidth));
}
