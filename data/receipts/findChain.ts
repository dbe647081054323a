import { CHAINS } from './chains';
import { extractName, isAddress } from './findMerchant';
import { hasAmount } from './readAmountRows';
import {
  isNearMatch,
  MINIMUM_SUBSTRING_LENGTH,
  toLetters,
} from './receiptText';
import type { Chain } from './chains';
import type { Row } from './groupIntoRows';

/** A shorter name is often one letter away from another word. */
const MINIMUM_NEAR_MATCH_LENGTH = 9;

/** A row below the header that refers to the store rather than an item. */
const SMALL_PRINT_PATTERN =
  /\.com|www|thank|welcome|shop|visit|store|survey|feedback|rewards|\b(at|your)\b/i;
/** What follows a short name on the chain's own receipts. */
const DESCRIPTOR_PATTERN =
  /^(s|com\w*|stores?|inc|homecenter\w*|oil|markets?|foods?|pharmacy|wholesale|restaurants?|coffee|hotels?|station|office|express)?$/;

const CHAIN_TERMS = CHAINS.map(chain => ({
  chain,
  name: toLetters(chain.name),
}));

/** A long name can stand anywhere. A short one stands alone, unlike in "Ross Street Cafe". */
function containsName(letters: string, name: string): boolean {
  return name.length >= MINIMUM_SUBSTRING_LENGTH
    ? letters.includes(name)
    : letters.startsWith(name) &&
        DESCRIPTOR_PATTERN.test(letters.slice(name.length));
}

/** The last letter must agree, so that "Marshall Hardware" is not Marshalls. */
function startsWithMisreadName(letters: string, name: string): boolean {
  return (
    name.length >= MINIMUM_NEAR_MATCH_LENGTH &&
    letters[name.length - 1] === name.at(-1) &&
    isNearMatch(letters.slice(0, name.length), name)
  );
}

/** Ignores items and addresses, where a chain's name is a product or a street. */
export function findChain(rows: Row[]): Chain | null {
  const firstItemIndex = rows.findIndex(hasAmount);
  const headerRowCount = firstItemIndex < 0 ? rows.length : firstItemIndex;
  const texts = rows
    .filter(
      (row, index) =>
        index < headerRowCount || SMALL_PRINT_PATTERN.test(row.text),
    )
    .filter(row => !isAddress(row.text) && !hasAmount(row))
    .map(row => row.text);
  // A logo can break the name over two rows.
  const [chain = null] = [...texts, texts.slice(0, 2).join(' ')]
    .map(text => toLetters(extractName(text).replace(/^.*www\W/i, '')))
    .flatMap(
      letters =>
        CHAIN_TERMS.find(
          ({ name }) =>
            containsName(letters, name) || startsWithMisreadName(letters, name),
        )?.chain ?? [],
    );
  return chain;
}
