/** Dark on light in both appearances, because some scanners cannot read the reverse. */
export const qrCodeColors = { modules: '#000000', background: '#FFFFFF' };

export const scannerStyle = {
  maximumHeight: 280,
  /** Leaves room for the code field and its error on a small phone. */
  windowHeightFraction: 0.3,
  background: '#16181C',
  frame: '#FFFFFF',
};
