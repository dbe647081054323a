/** Lowercase letters only, because readers drop spaces and take O and L for digits. */
export function toLetters(text: string): string {
  return text
    .toLowerCase()
    .replace(/(?<=[a-z])0|0(?=[a-z])/g, 'o')
    .replace(/(?<=[a-z])1/g, 'l')
    .replace(/[^a-z]/g, '');
}

/** A shorter term occurs inside unrelated words too often. */
const MINIMUM_SUBSTRING_LENGTH = 7;

export type SearchableText = { letters: string; words: string };

export function toSearchableText(text: string): SearchableText {
  const words =
    text
      .toLowerCase()
      .replaceAll("'", '')
      .match(/[a-z]+/g) ?? [];
  return { letters: toLetters(text), words: ` ${words.join(' ')} ` };
}

/** Returns a test for `term`: anywhere if it is long, otherwise as a whole word or its plural. */
export function createTermMatcher(
  term: string,
): (text: SearchableText) => boolean {
  const { letters, words } = toSearchableText(term);
  const pluralWords = `${words.trimEnd()}s `;
  return letters.length >= MINIMUM_SUBSTRING_LENGTH
    ? text => text.letters.includes(letters)
    : text => text.words.includes(words) || text.words.includes(pluralWords);
}

export function splitTerms(list: string): string[] {
  return list.trim().split(/\s*,\s*/);
}
