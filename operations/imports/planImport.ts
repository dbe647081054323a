import { AppError } from '../../data/errors/AppError';
import { countOverlaps } from '../../data/imports/countOverlaps';
import { createDuplicateDetector } from '../../data/imports/createDuplicateDetector';
import { createProjectMatcher } from '../../data/imports/createProjectMatcher';
import { createRowReader } from '../../data/imports/createRowReader';
import { createShiftScheduler } from '../../data/imports/createShiftScheduler';
import { applyRate } from '../../data/imports/missingRates';
import { MAXIMUM_FILE_BYTES, parseTable } from '../../data/imports/parseTable';
import { isTimeOff } from '../../data/imports/readRow';
import { listRecords } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import { sortBy } from '../../utils/collections';
import { mapInSlices, scaleProgress } from '../../utils/progress';

import type {
  ImportAnswers,
  ImportPlan,
  ImportQuestion,
} from '../../data/imports/types';
import type { Files } from '../../models/services/files';
import type { OnProgress } from '../../utils/progress';
import type { Context } from '../context';

export type ImportRequest = {
  uri: string;
  answers: ImportAnswers;
  onProgress?: OnProgress;
};

async function readFileText(files: Files, uri: string): Promise<string> {
  const sizeBytes = files.getSizeBytes(uri);
  if (sizeBytes === null) {
    throw new AppError('fileMissing', `uri ${uri} does not exist`);
  }
  if (sizeBytes > MAXIMUM_FILE_BYTES) {
    throw new AppError(
      'importTooLarge',
      `file must have at most ${MAXIMUM_FILE_BYTES} bytes; received ${sizeBytes}`,
    );
  }
  const bytes = await files.readBytes(uri);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new AppError('importNotText', String(error));
  }
}

/** Reads the file and decides what to add. Changes nothing. */
export async function planImport(
  { database, services }: Context,
  { uri, answers, onProgress }: ImportRequest,
): Promise<ImportPlan | ImportQuestion> {
  const { getUtcOffset } = services.clock;
  const table = parseTable(await readFileText(services.files, uri));
  const { currency } = getSettings(database);
  const readRow = createRowReader(table, answers, { currency, getUtcOffset });
  if (typeof readRow !== 'function') {
    return readRow;
  }
  const workRows = table.rows.filter(row => !isTimeOff(row));
  const results = await mapInSlices(
    workRows,
    readRow,
    scaleProgress(onProgress, 0, 0.5),
  );
  const readRows = results.filter(result => 'workDate' in result);
  const rows = sortBy(
    readRows.filter(({ workedMinutes }) => workedMinutes > 0),
    ({ startMs, workDate }) => startMs ?? Date.parse(workDate),
  );

  const matchProject = createProjectMatcher(
    table.source,
    listRecords(database, 'clients'),
    listRecords(database, 'projects'),
  );
  const storedEntries = listRecords(database, 'timeEntries');
  const detectDuplicate = createDuplicateDetector(storedEntries, getUtcOffset);
  const scheduleShift = createShiftScheduler(rows, getUtcOffset);
  const planned = await mapInSlices(
    rows,
    row => {
      const project = matchProject(row);
      return {
        row: applyRate(row, answers.rates?.[project.id] ?? null),
        project,
        shift: scheduleShift(row),
        ...detectDuplicate(row, project),
      };
    },
    scaleProgress(onProgress, 0.5, 1),
  );
  const entries = planned.filter(({ isDuplicate }) => !isDuplicate);
  const persons = table.rows.flatMap(({ cells }) => cells.person ?? []);
  return {
    source: table.source,
    entries,
    duplicateCount: rows.length - entries.length,
    emptyCount: readRows.length - rows.length,
    timeOffCount: table.rows.length - workRows.length,
    overlapCount: countOverlaps(entries, storedEntries),
    personCount: new Set(persons).size,
    refusals: results.filter(result => 'cause' in result),
  };
}
