/** Returns the first number from `startNumber` on that no invoice uses. */
export function findUnusedNumber(
  startNumber: number,
  usedNumbers: ReadonlySet<number>,
): number {
  let number = startNumber;
  while (usedNumbers.has(number)) {
    number += 1;
  }
  return number;
}
