import { fixMisreadName } from './misreadings';
import { hasAmount } from './readAmountRows';
import { toLetters } from './receiptText';
import type { Row } from './groupIntoRows';

const HEADER_ROW_COUNT = 14;
/** A name, a slogan and a branch can stand above the address. */
const NAME_ROW_COUNT = 4;
const LARGER_TYPE_RATIO = 1.4;
const MINIMUM_NAME_LETTERS = 3;
const MAXIMUM_NAME_WORDS = 6;

const STREET_PATTERN =
  /^\d+[a-z]?\b.*(\b|[a-z])(st|street|ave|avenue|rd|road|blvd|boulevard|dr|drive|way|hwy|highway|ln|lane|pkwy|parkway|pike|plaza|broadway)\b|^\d{3,5} ?[a-z]+[. ]+[a-z]|^\d{4,5}[a-z]{6}/i;
const CITY_PATTERN = /[a-z][,. ]+[a-z]{2}[,. ]*\d{5}\b|[A-Za-z], ?[A-Z]{2}$/i;
const PHONE_PATTERN = /\(?\d{3}[). -]+\d{3}[. -]\d{4}/;

const GREETING_PATTERN =
  /^\W*(welcome\s*to|thanks?\s*(you)?\s*for\s*(\w+ing\s*at|choosing|visiting|shopping))\s*/i;
/** A store number or a phone number after the name. */
const NAME_SUFFIX_PATTERN =
  /\s*((store\s*)?#|\b(store|tel|phone)\b|\(?\d{3}[). -]+\d{3}).*$/i;
/** A labelled value, a web address, a date or a numbered check. */
const DETAIL_PATTERN = /:|\.com|\d\/\d|(check|chk|table|guests?|order) ?\d/i;
const BOILERPLATE_PATTERN =
  /^(welcome|sale|order|check|table|guest|date|time|store|ticket|tel|phone|duplicate|reprint|your|dinein|takeout|togo)(?![a-z]{4})|thank|receipt|invoice|customer|copy|server|cashier|survey|feedback|www|http|manager|chancetowin|giftcard|opendaily|operatedby/;

export function isAddress(text: string): boolean {
  return STREET_PATTERN.test(text) || CITY_PATTERN.test(text);
}

export function extractName(text: string): string {
  return text
    .replace(GREETING_PATTERN, '')
    .replace(NAME_SUFFIX_PATTERN, '')
    .replace(/^[^a-z\d]+|[^a-z\d.')]+$/gi, '');
}

function isName(row: Row): boolean {
  const name = extractName(row.text);
  const letters = toLetters(name);
  return (
    letters.length >= Math.max(MINIMUM_NAME_LETTERS, name.length / 2) &&
    name.split(' ').length <= MAXIMUM_NAME_WORDS &&
    !DETAIL_PATTERN.test(name) &&
    !BOILERPLATE_PATTERN.test(letters) &&
    !isAddress(row.text) &&
    !isAddress(name) &&
    !hasAmount(row)
  );
}

/** Returns the rows just above the address, or else the first rows. */
function listNameRows(rows: Row[]): Row[] {
  const header = rows.slice(0, HEADER_ROW_COUNT);
  const addressIndex = header.findIndex(
    row => isAddress(row.text) || PHONE_PATTERN.test(row.text),
  );
  const endIndex = addressIndex < 0 ? NAME_ROW_COUNT : addressIndex + 1;
  const block = header.slice(
    Math.max(endIndex - NAME_ROW_COUNT - 1, 0),
    endIndex,
  );
  // Text far above the header is something behind the receipt.
  const isNearNextRow = (row: Row, index: number) =>
    (block[index + 1]?.top ?? row.bottom) - row.bottom <
    3 * (row.bottom - row.top);
  const lastGapIndex = block.map(isNearNextRow).lastIndexOf(false);
  const choices = [
    block.slice(lastGapIndex + 1),
    block,
    header.slice(0, NAME_ROW_COUNT),
  ];
  return (
    choices
      .map(choice => choice.filter(isName))
      .find(names => names.length > 0) ?? []
  );
}

/** Capitalizes a name printed in capitals, keeping abbreviations such as BBQ. */
function fixCase(name: string): string {
  return /[a-z]/.test(name)
    ? name
    : name.replace(/[A-Z][A-Z']+/g, word =>
        /[AEIOU]|.Y./.test(word)
          ? word.charAt(0) + word.slice(1).toLowerCase()
          : word,
      );
}

/** Returns the first name in the header, unless a later one is in clearly larger type. */
export function findPrintedName(rows: Row[]): string | null {
  const nameRows = listNameRows(rows);
  const [first] = nameRows;
  if (!first) {
    return null;
  }
  const largerRow = nameRows.find(
    row => row.characterWidth > first.characterWidth * LARGER_TYPE_RATIO,
  );
  return fixCase(fixMisreadName(extractName((largerRow ?? first).text)));
}
