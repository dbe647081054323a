/** The ISO 4217 currencies whose minor unit is not a hundredth. */
const CURRENCIES_BY_DIGITS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

/**
 * Returns the decimal digits of the minor unit. Stored amounts depend on it,
 * so it does not come from Intl, whose data differs between devices.
 */
export function getMinorUnitDigits(currency: string): number {
  if (CURRENCIES_BY_DIGITS[0].includes(currency)) {
    return 0;
  }
  return CURRENCIES_BY_DIGITS[3].includes(currency) ? 3 : 2;
}

export function getRateDigits(currency: string): number {
  return getMinorUnitDigits(currency) + 2;
}
