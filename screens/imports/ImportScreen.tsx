import { splitByBilling } from '../../data/imports/importPlan';
import { useRequireUnlock } from '../purchase/useRequireUnlock';
import FailureStep from '../transfer/FailureStep';
import ProgressStep from '../transfer/ProgressStep';
import { useDocumentPicker } from '../transfer/useDocumentPicker';
import BilledStep from './BilledStep';
import ImportDoneStep from './ImportDoneStep';
import ImportStartStep from './ImportStartStep';
import ImportSummaryStep from './ImportSummaryStep';
import PaidStep from './PaidStep';
import QuestionStep from './QuestionStep';
import RatesStep from './RatesStep';
import { useImportFlow } from './useImportFlow';

import type { ScreenProps } from '../../models/routes/routes';

export default function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const requireUnlock = useRequireUnlock();
  const flow = useImportFlow();
  const { step, billing } = flow;
  const chooseFile = useDocumentPicker(({ uri }) => {
    flow.reset();
    flow.readFile({ uri, answers: {} });
  });

  switch (step?.name) {
    case undefined:
      return (
        <ImportStartStep
          onChooseFile={() => requireUnlock(chooseFile)}
          onUndo={flow.undoImport}
        />
      );
    case 'working':
      return <ProgressStep {...step} />;
    case 'failed':
      return <FailureStep {...step} onChooseFile={chooseFile} />;
    case 'question':
      return (
        <QuestionStep
          question={step.question}
          onAnswer={answer => flow.addAnswers(step.request, answer)}
        />
      );
    case 'rates':
      return (
        <RatesStep
          projects={step.preview.summary.unratedProjects}
          rates={flow.rates}
          onContinue={rates => flow.addAnswers(step.preview.request, { rates })}
        />
      );
    case 'billed':
      return (
        <BilledStep
          summary={step.preview.summary}
          range={step.range}
          billedThrough={billing.billedThrough}
          onContinue={date => flow.answerBilled(step.preview, date)}
        />
      );
    case 'paid':
      return (
        <PaidStep
          billedAmount={
            splitByBilling(step.preview.summary, billing).billed.amount
          }
          onContinue={isPaid => flow.answerPaid(step.preview, isPaid)}
        />
      );
    case 'summary':
      return (
        <ImportSummaryStep
          summary={step.preview.summary}
          billing={billing}
          onConfirm={() => flow.commitImport(step.preview)}
          onChooseFile={chooseFile}
        />
      );
    case 'done':
      return (
        <ImportDoneStep
          result={step.result}
          onDone={() => navigation.popTo('Home', { screen: 'Projects' })}
          onUndo={() => flow.undoImport(step.result)}
        />
      );
  }
}
