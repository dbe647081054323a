import { loadBundledPerDiemFile } from '../../data/perDiem/loadBundledPerDiemFile';
import { getSettings } from '../settings';
import { perDiemDownloads } from '../tables/expenseTables';
import type { PerDiemFile } from '../../models/perDiemFile';
import type { Reader, Transaction } from '../database/types';

type PerDiemDownload = typeof perDiemDownloads.$inferSelect;

export function findPerDiemDownload({ orm }: Reader): PerDiemDownload | null {
  return orm.select().from(perDiemDownloads).get() ?? null;
}

export function replacePerDiemDownload(
  { orm }: Transaction,
  download: PerDiemDownload,
): void {
  orm.delete(perDiemDownloads).run();
  orm.insert(perDiemDownloads).values(download).run();
}

/** In order of precedence. Empty unless the currency is USD. */
export function listPerDiemFiles(reader: Reader): PerDiemFile[] {
  if (getSettings(reader).currency !== 'USD') {
    return [];
  }
  const download = findPerDiemDownload(reader);
  return [...(download ? [download.file] : []), loadBundledPerDiemFile()];
}
