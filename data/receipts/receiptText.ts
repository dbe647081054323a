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

/** A long `name` can stand anywhere, and a short one must lead, unlike in "Smith & Sears". */
export function containsName(
  text: SearchableText,
  name: SearchableText,
): boolean {
  return name.letters.length >= MINIMUM_SUBSTRING_LENGTH
    ? text.letters.includes(name.letters)
    : text.words.startsWith(name.words);
}

export function splitTerms(list: string): string[] {
  return list.trim().split(/\s*,\s*/);
}
