import { isNearMatch, splitTerms } from './receiptText';

// Corrections for the characters that text recognition confuses.

const DIGITS_BY_LETTER: Record<string, string> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
};
const CAPITALS_BY_CHARACTER: Record<string, string> = {
  0: 'O',
  1: 'I',
  l: 'I',
  5: 'S',
  8: 'B',
};

/** Frequent in business names, and long enough that no other word is one letter away. */
const BUSINESS_WORDS = splitTerms(`
  Restaurant, Ristorante, Pizzeria, Taqueria, Trattoria, Steakhouse, Kitchen,
  Cuisine, Seafood, Brewery, Company, Supermarket, Wholesale, Pharmacy,
  Hardware, Gasoline, American, Mexican, Italian, Chinese, Japanese, Vietnamese`);

/** Replaces the letters inside an amount, as in `1S.l0`. */
export function fixMisreadDigits(text: string): string {
  return text.replace(
    /(?:\d[\dOoIlSB]*|\b[OoIl]\d*)\.(?:\d[\dOoIlSB]|[OoIlSB]\d|[Oo]{2})(?![a-z]{2})/g,
    amount =>
      amount.replace(/[a-z]/gi, letter => DIGITS_BY_LETTER[letter] ?? letter),
  );
}

/** Returns `text` in lowercase, with the digits, slashes and month of a date restored. */
export function fixMisreadDate(text: string): string {
  return text
    .toLowerCase()
    .replace(/ju[1i](?=[ .]?\d)/, 'jul')
    .replace('0ct', 'oct')
    .replace('n0v', 'nov')
    .replace(/(?<=[\d/])o(?=[\d/])|\bo(?=\d\/)/g, '0')
    .replace(/(?<![\d/])(\d\d?\/\d\d)[17](?=20\d\d)/, '$1/')
    .replace(/(?<![\d/])([01]\d)[17](?=\d\d\/20\d\d)/, '$1/');
}

function fixBusinessWord(word: string): string {
  const match = BUSINESS_WORDS.find(known =>
    isNearMatch(known.toLowerCase(), word.toLowerCase()),
  );
  if (!match) {
    return word;
  }
  return /[a-z]{2}/.test(word) ? match : match.toUpperCase();
}

/** Replaces the digits inside words, and one wrong letter in a frequent word. */
export function fixMisreadName(name: string): string {
  return name
    .replace(
      /(?<=[A-Z])[0158](?=[A-Z])|(?<=[A-Z]{2})l(?=[A-Z])|(?<=[A-Z]{3})0\b|\b0(?=[A-Za-z]{2})/g,
      character => CAPITALS_BY_CHARACTER[character] ?? character,
    )
    .replace(/(?<=[A-Za-z])0(?=[A-Za-z])|(?<=[a-z]{2})0\b/g, 'o')
    .replace(/(?<=[A-Za-z])1(?=[A-Za-z])/g, 'l')
    .replace(/(?<=[a-z][aeiou])11(?!\d)/g, 'll')
    .replace(/[A-Za-z]+/g, fixBusinessWord);
}
