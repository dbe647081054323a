/** Lowercase letters only, because readers drop spaces and take O and L for digits. */
export function toLetters(text: string): string {
  return text
    .toLowerCase()
    .replace(/(?<=[a-z])0|0(?=[a-z])/g, 'o')
    .replace(/(?<=[a-z])1/g, 'l')
    .replace(/[^a-z]/g, '');
}

/** A shorter term occurs inside unrelated words too often. */
export const MINIMUM_SUBSTRING_LENGTH = 7;

export type SearchableText = { letters: string; words: string };

export function toSearchableText(text: string): SearchableText {
  const words =
    text
      .toLowerCase()
      .replaceAll("'", '')
      .match(/[a-z]+/g) ?? [];
  return { letters: toLetters(text), words: ` ${words.join(' ')} ` };
}

/** A long `keyword` can stand anywhere, and a short one as a whole word or its plural. */
export function containsKeyword(
  text: SearchableText,
  keyword: SearchableText,
): boolean {
  return keyword.letters.length >= MINIMUM_SUBSTRING_LENGTH
    ? text.letters.includes(keyword.letters)
    : text.words.includes(keyword.words) ||
        text.words.includes(`${keyword.words.trimEnd()}s `);
}

/** Whether two texts of equal length differ in at most one character. */
export function isNearMatch(first: string, second: string): boolean {
  return (
    first.length === second.length &&
    [...first].filter((character, index) => character !== second[index])
      .length <= 1
  );
}

export function splitTerms(list: string): string[] {
  return list.trim().split(/\s*,\s*/);
}
