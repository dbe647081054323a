import { strToU8, zipSync } from 'fflate';

import { AppError } from '../../data/errors/AppError';
import {
  EXPORT_WRITERS,
  MIME_TYPES,
  countExportedRecords,
} from '../../data/exports/exportFormats';
import { ALL_DATES } from '../../data/exports/exportPeriods';
import { countExportRecords } from '../../storage/exports/exportConditions';
import { loadExportRecords } from '../../storage/exports/loadExportRecords';
import { getSettings } from '../../storage/settings';
import { yieldToEventLoop } from '../../utils/progress';
import { getToday } from '../../utils/wallClock';
import { loadXeroOptions } from './xeroOptions';

import type { ExportFormat } from '../../data/exports/exportFormats';
import type { ExportScope } from '../../data/exports/types';
import type { Context } from '../context';

type ExportRequest = { format: ExportFormat; scope: ExportScope };

function getBaseName({ format, scope: { range } }: ExportRequest): string {
  const period =
    range.from === ALL_DATES.from ? 'all' : `${range.from}-to-${range.to}`;
  return `straight-time-${format}-${period}`;
}

/** Opens the share sheet with the export. One that is split goes as a zip of its parts. */
export async function shareExport(
  context: Context,
  request: ExportRequest,
): Promise<{ fileCount: number }> {
  const { database, services } = context;
  const { format, scope } = request;
  const xeroOptions = await loadXeroOptions(context);
  await yieldToEventLoop();
  if (countExportedRecords(format, countExportRecords(database, scope)) === 0) {
    throw new AppError('exportEmpty', `scope has no records for ${format}`);
  }
  const writer = EXPORT_WRITERS[format];
  // Spreading the records would load the lists that the format does not read.
  const data = Object.assign(loadExportRecords(database, scope), {
    currency: getSettings(database).currency,
    range: scope.range,
    nowMs: services.clock.getTimeMs(),
    today: getToday(services.clock),
  });
  const texts = [writer.format(data, xeroOptions)].flat();

  const baseName = getBaseName(request);
  const isSplit = texts.length > 1;
  const extension = isSplit ? 'zip' : writer.extension;
  const content = isSplit
    ? zipSync(
        Object.fromEntries(
          texts.map((text, index) => [
            `${baseName}-part-${index + 1}.${writer.extension}`,
            strToU8(text),
          ]),
        ),
        // The parts total a few megabytes, and compressing them blocks the screen.
        { level: 0 },
      )
    : strToU8(texts.join(''));
  const uri = services.files.getUri('cache', `${baseName}.${extension}`);
  await services.files.write(uri, content);
  await services.shareFile(uri, MIME_TYPES[extension]);
  return { fileCount: texts.length };
}
