import { AppError } from '../../data/errors/AppError';
import { createFormatter } from '../../data/format/createFormatter';
import { getPaperSize } from '../../data/print/geometry';
import { renderTimeCard } from '../../data/timeCard/renderTimeCard';
import { getSettings } from '../../storage/settings';
import { sharePdf } from '../writePdf';
import { loadTimeCard } from './loadTimeCard';
import type { TimeCardRequest } from './loadTimeCard';
import type { PrintDocument } from '../../models/print';
import type { Context } from '../context';

type DocumentRequest = TimeCardRequest & { isPayShown: boolean };

export function createTimeCardDocument(
  context: Context,
  { isPayShown, ...request }: DocumentRequest,
): PrintDocument {
  const card = loadTimeCard(context, request);
  if (!card) {
    throw new AppError(
      'recordNotFound',
      `projects has no record ${request.projectId}`,
    );
  }
  const { locale } = context.services;
  const settings = getSettings(context.database);
  return renderTimeCard(card, {
    isPayShown,
    settings,
    paperSize: getPaperSize(settings.paperSize, locale.regionCode),
    formatter: createFormatter(locale, settings.currency),
  });
}

export function shareTimeCard(
  context: Context,
  request: DocumentRequest,
): Promise<void> {
  return sharePdf(context, createTimeCardDocument(context, request));
}
