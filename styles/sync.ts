/** Dark on light in both appearances, because some scanners cannot read the reverse. */
export const qrCodeColors = { modules: '#000000', background: '#FFFFFF' };

export const scannerStyle = {
  height: 280,
  frameSize: 190,
  background: '#16181C',
  frame: '#FFFFFF',
};
