import { AppError } from '../../data/errors/AppError';
import { EXPORT_FORMATS, MIME_TYPES } from '../../data/exports/exportFormats';
import { ALL_DATES } from '../../data/exports/exportPeriods';
import { joinBlocks } from '../../data/exports/joinBlocks';
import { listExportMonths } from '../../storage/exports/exportSources';
import { loadOpeningReceivables } from '../../storage/exports/loadBillingRecords';
import { loadExportRecords } from '../../storage/exports/loadExportRecords';
import { getSettings } from '../../storage/settings';
import { mapInSlices, scaleProgress } from '../../utils/progress';
import { getToday } from '../../utils/wallClock';
import { readConsistently } from '../transfer/watchRecords';
import { withTemporaryFiles } from '../transfer/withTemporaryFiles';
import { createZipSource, writeZip } from '../transfer/writeZip';
import { loadXeroOptions } from './xeroOptions';

import type { ExportFormat } from '../../data/exports/exportFormats';
import type { ExportScope } from '../../data/exports/types';
import type { OnProgress } from '../../utils/progress';
import type { Context } from '../context';
import type { ZipSource } from '../transfer/writeZip';

/** The share of the progress bar that formatting takes. The rest is writing. */
const FORMATTING_SHARE = 0.9;

type ExportRequest = {
  format: ExportFormat;
  scope: ExportScope;
  /** Reaches 1 before the share sheet opens. */
  onProgress?: OnProgress;
};

/** Returns the text of each file. Only one month's records are in memory at a time. */
async function formatFiles(
  context: Context,
  { format, scope, onProgress }: ExportRequest,
): Promise<string[]> {
  const { database, services } = context;
  const { sources, createWriter } = EXPORT_FORMATS[format];
  const xeroOptions = await loadXeroOptions(context);
  const months = listExportMonths(database, sources, scope);
  if (months.length === 0) {
    throw new AppError('exportEmpty', `scope has no records for ${format}`);
  }
  const writer = createWriter({
    currency: getSettings(database).currency,
    range: scope.range,
    nowMs: services.clock.getTimeMs(),
    today: getToday(services.clock),
    xeroOptions,
    openingReceivables:
      format === 'ledger' ? loadOpeningReceivables(database, scope) : [],
  });
  const blocks = await mapInSlices(
    months,
    range =>
      writer.formatRecords(
        loadExportRecords(database, sources, { ...scope, range }),
      ),
    scaleProgress(onProgress, 0, FORMATTING_SHARE),
  );
  return joinBlocks(writer, blocks.flat());
}

function getBaseName({ format, scope: { range } }: ExportRequest): string {
  const period =
    range.from === ALL_DATES.from ? 'all' : `${range.from}-to-${range.to}`;
  return `straight-time-${format}-${period}`;
}

function writeParts(
  context: Context,
  request: ExportRequest,
  texts: string[],
  archiveUri: string,
): Promise<void> {
  const { files } = context.services;
  const { extension } = EXPORT_FORMATS[request.format];
  return withTemporaryFiles(context, async createTemporaryUri => {
    const sources: ZipSource[] = [];
    for (const [index, text] of texts.entries()) {
      const uri = createTemporaryUri();
      await files.write(uri, text);
      const path = `${getBaseName(request)}-part-${index + 1}.${extension}`;
      sources.push(createZipSource(files, path, uri));
    }
    await writeZip(files, archiveUri, sources);
  });
}

/** Opens the share sheet with the export. One that is split goes as a zip of its parts. */
export async function shareExport(
  context: Context,
  request: ExportRequest,
): Promise<void> {
  const { files, shareFile } = context.services;
  const texts = await readConsistently(context, () =>
    formatFiles(context, request),
  );
  const isSplit = texts.length > 1;
  const extension = isSplit ? 'zip' : EXPORT_FORMATS[request.format].extension;
  const uri = files.getUri('cache', `${getBaseName(request)}.${extension}`);
  if (isSplit) {
    await writeParts(context, request, texts, uri);
  } else {
    await files.write(uri, texts.join(''));
  }
  request.onProgress?.(1);
  await shareFile(uri, MIME_TYPES[extension]);
}
