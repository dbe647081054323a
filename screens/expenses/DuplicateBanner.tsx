import { skipToken } from '@reduxjs/toolkit/query/react';
import { useWatch } from 'react-hook-form';
import type { ReactElement } from 'react';
import Banner from '../../components/Banner';
import { useFormatter } from '../../context/useFormatter';
import { createAmountField } from '../../data/forms/fieldSchemas';
import { useFindDuplicateExpenseQuery } from '../../store/expensesApi';
import type { ExpenseFormHandle } from './useExpenseForm';

type Props = { form: ExpenseFormHandle };

export default function DuplicateBanner({ form }: Props): ReactElement | null {
  const formatter = useFormatter();
  const [amountText, date, isRefund] = useWatch({
    control: form.control,
    name: ['amount', 'date', 'isRefund'],
  });
  const amount = createAmountField(formatter).safeParse(amountText).data;
  const { currentData: duplicate } = useFindDuplicateExpenseQuery(
    amount && !isRefund ? { amount, date } : skipToken,
  );

  return duplicate ? (
    <Banner
      tone="warning"
      title="You may have saved this already"
      message={`${duplicate.merchant} has the same date and amount.`}
    />
  ) : null;
}
