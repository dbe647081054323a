import { useState } from 'react';

import { useFormatter } from '../../context/useFormatter';
import ChoiceStep from '../transfer/ChoiceStep';

import type { ImportAnswers, ImportQuestion } from '../../data/imports/types';

const ORDER_LABELS = {
  monthFirst: 'The month comes first',
  dayFirst: 'The day comes first',
  yearFirst: 'The year comes first',
};

type Props = {
  question: ImportQuestion;
  onAnswer: (answer: ImportAnswers) => void;
};

/** Nothing is preselected, because a wrong answer misreads the whole file. */
export default function QuestionStep({ question, onAnswer }: Props) {
  const { formatDate, currency } = useFormatter();
  const [answer, setAnswer] = useState<ImportAnswers>({});

  if (question.kind === 'dateOrder') {
    return (
      <ChoiceStep
        title={`Which date is ${question.example}?`}
        message="The file doesn’t say. Your answer applies to all of its dates."
        options={question.readings.map(({ order, date }) => ({
          value: order,
          label: formatDate(date, 'full'),
          description: ORDER_LABELS[order],
        }))}
        value={answer.dateOrder ?? null}
        onChange={dateOrder => setAnswer({ dateOrder })}
        onContinue={dateOrder => onAnswer({ dateOrder })}
      />
    );
  }
  const fileCurrencies = question.currencies.join(' and ');
  return (
    <ChoiceStep
      title={`This file has amounts in ${fileCurrencies}`}
      message={`Your records are in ${currency}, and Straight Time doesn’t convert between currencies.`}
      options={[
        {
          value: 'omit',
          label: 'Import the hours only',
          description: `Entries in ${fileCurrencies} come in without their amounts.`,
        },
        {
          value: 'keep',
          label: `Read the amounts as ${currency}`,
          description: 'The numbers stay the same.',
        },
      ]}
      value={answer.foreignAmounts ?? null}
      onChange={foreignAmounts => setAnswer({ foreignAmounts })}
      onContinue={foreignAmounts => onAnswer({ foreignAmounts })}
    />
  );
}
