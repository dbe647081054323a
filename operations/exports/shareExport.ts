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
import { shareInForeground } from '../transfer/shareInForeground';
import { watchRecords } from '../transfer/watchRecords';
import { withTemporaryFiles } from '../transfer/withTemporaryFiles';
import { createZipSource, writeZip } from '../transfer/writeZip';
import { loadXeroOptions } from './xeroOptions';

import type { ExportFormat } from '../../data/exports/exportFormats';
import type {
  ExportScope,
  ExportWriter,
  TextBlock,
  XeroOptions,
} from '../../data/exports/types';
import type { DateRange } from '../../models/time';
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

type ExportPlan = {
  writer: ExportWriter;
  months: DateRange[];
  formatMonth: (range: DateRange) => TextBlock[];
};

/** Only one month's records are in memory at a time. */
function planExport(
  { database, services }: Context,
  { format, scope }: ExportRequest,
  xeroOptions: XeroOptions,
): ExportPlan {
  const { sources, createWriter } = EXPORT_FORMATS[format];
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
  const formatMonth = (range: DateRange) =>
    writer.formatRecords(
      loadExportRecords(database, sources, { ...scope, range }),
    );
  return { writer, months, formatMonth };
}

/** Returns the text of each file, from one state of the records. */
async function formatFiles(
  context: Context,
  request: ExportRequest,
): Promise<string[]> {
  const xeroOptions = await loadXeroOptions(context);
  return watchRecords(context, async hasChanged => {
    const plan = planExport(context, request, xeroOptions);
    const blocks = await mapInSlices(
      plan.months,
      plan.formatMonth,
      scaleProgress(request.onProgress, 0, FORMATTING_SHARE),
    );
    if (!hasChanged()) {
      return joinBlocks(plan.writer, blocks.flat());
    }
    // A pull or a geofence committed between two slices. This pass never yields, so none can.
    const { writer, months, formatMonth } = planExport(
      context,
      request,
      xeroOptions,
    );
    return joinBlocks(writer, months.flatMap(formatMonth));
  });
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
  const { files } = context.services;
  const texts = await formatFiles(context, request);
  const isSplit = texts.length > 1;
  const extension = isSplit ? 'zip' : EXPORT_FORMATS[request.format].extension;
  const uri = files.getUri('cache', `${getBaseName(request)}.${extension}`);
  if (isSplit) {
    await writeParts(context, request, texts, uri);
  } else {
    await files.write(uri, texts.join(''));
  }
  request.onProgress?.(1);
  await shareInForeground(context, uri, MIME_TYPES[extension]);
}
