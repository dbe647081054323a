import type { PerDiemFile } from '../../models/perDiemFile';

export function loadBundledPerDiemFile(): PerDiemFile {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Evaluates the rate table on first use instead of at start-up.
  return require('../../assets/perDiem/rates.json') as PerDiemFile;
}
