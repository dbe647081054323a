/**
 * Returns `value` × `numerator` ÷ `denominator`, with halves rounded away from
 * zero. All three are integers, and the product is exact at any size.
 */
export function scaleHalfUp(
  value: number,
  numerator: number,
  denominator: number,
): number {
  const product = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const half = product < 0n ? -divisor : divisor;
  return Number((2n * product + half) / (2n * divisor));
}

export function sumBy<T>(
  items: readonly T[],
  getValue: (item: T) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
