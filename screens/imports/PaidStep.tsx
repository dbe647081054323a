import { useState } from 'react';

import { useFormatter } from '../../context/useFormatter';
import ChoiceStep from '../transfer/ChoiceStep';

import type { Amount } from '../../models/money';

type Props = { billedAmount: Amount; onContinue: (isPaid: boolean) => void };

/** Nothing is preselected, because the answer changes the tax estimate. */
export default function PaidStep({ billedAmount, onContinue }: Props) {
  const { formatAmount } = useFormatter();
  const [answer, setAnswer] = useState<'paid' | 'billed' | null>(null);

  return (
    <ChoiceStep
      title="Were you paid for it?"
      message={`The work you’ve already billed comes to ${formatAmount(billedAmount)}.`}
      options={[
        {
          value: 'paid',
          label: 'Yes, it was paid',
          description:
            'It counts as income on the dates you worked, also in your tax estimate.',
        },
        {
          value: 'billed',
          label: 'No, or I track that elsewhere',
          description: 'It shows in hours and earnings, but not as income.',
        },
      ]}
      value={answer}
      onChange={setAnswer}
      onContinue={value => onContinue(value === 'paid')}
    />
  );
}
