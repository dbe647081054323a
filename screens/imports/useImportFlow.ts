import { useState } from 'react';

import { splitByBilling } from '../../data/imports/importPlan';
import {
  usePreviewImportMutation,
  useRunImportMutation,
} from '../../store/transferApi';
import { useSteps } from '../transfer/useSteps';
import { useUndoImport } from './useUndoImport';

import type { ImportSummary } from '../../data/imports/importPlan';
import type {
  ImportAnswers,
  ImportBilling,
  ImportQuestion,
  ImportRates,
} from '../../data/imports/types';
import type { CalendarDate, DateRange } from '../../models/time';
import type { ImportResult } from '../../store/transferApi';

type Request = { uri: string; answers: ImportAnswers };
type Preview = { request: Request; summary: ImportSummary };

type Step =
  | { name: 'question'; request: Request; question: ImportQuestion }
  | { name: 'billed'; preview: Preview; range: DateRange }
  | { name: 'rates' | 'paid' | 'summary'; preview: Preview }
  | { name: 'done'; result: ImportResult };

export function useImportFlow() {
  const { step, push, reset, showWork, runTask } = useSteps<Step>();
  const undoImport = useUndoImport(showWork, reset);
  const [billing, setBilling] = useState<ImportBilling>({
    billedThrough: null,
    isPaid: false,
  });
  const [rates, setRates] = useState<ImportRates>();
  const [previewImport] = usePreviewImportMutation();
  const [runImport] = useRunImportMutation();

  const readFile = (request: Request) =>
    runTask(
      {
        title: 'Reading the file',
        message: 'Nothing is added until you confirm.',
        errorTitle: 'Can’t import this file',
      },
      async onProgress => {
        const result = await previewImport({ ...request, onProgress }).unwrap();
        if ('kind' in result) {
          return { name: 'question', request, question: result };
        }
        const { range, billableDays, unratedProjects } = result;
        const preview = { request, summary: result };
        setRates(request.answers.rates);
        if (unratedProjects.length > 0 && !request.answers.rates) {
          return { name: 'rates', preview };
        }
        // The app's own export says of each entry whether it was billed.
        const isOwnExport = result.source === 'straightTime';
        const billedThrough = range && !isOwnExport ? range.to : null;
        setBilling({ billedThrough, isPaid: false });
        return range && billableDays.length > 0
          ? { name: 'billed', preview, range }
          : { name: 'summary', preview };
      },
    );

  const addAnswers = ({ uri, answers }: Request, added: ImportAnswers) =>
    readFile({ uri, answers: { ...answers, ...added } });

  const answerBilled = (
    preview: Preview,
    billedThrough: CalendarDate | null,
  ) => {
    const { billed } = splitByBilling(preview.summary, { billedThrough });
    setBilling({ billedThrough, isPaid: false });
    push({ name: billed.amount > 0 ? 'paid' : 'summary', preview });
  };

  const answerPaid = (preview: Preview, isPaid: boolean) => {
    setBilling({ ...billing, isPaid });
    push({ name: 'summary', preview });
  };

  const commitImport = ({ request }: Preview) =>
    runTask(
      {
        title: 'Importing',
        message: 'Keep the app open until this finishes.',
        errorTitle: 'Couldn’t import',
        isRetryable: true,
      },
      async onProgress => ({
        name: 'done',
        result: await runImport({ ...request, billing, onProgress }).unwrap(),
      }),
    );

  return {
    step,
    reset,
    billing,
    rates,
    readFile,
    addAnswers,
    answerBilled,
    answerPaid,
    commitImport,
    undoImport,
  };
}
