import { useState } from 'react';

import type { ComponentProps } from 'react';
import { getErrorText } from '../../data/errors/getErrorText';
import {
  useBuyUnlockMutation,
  useRestoreUnlockMutation,
} from '../../store/purchaseApi';

import type Banner from '../../components/Banner';

type Notice = ComponentProps<typeof Banner>;
type Outcome = 'purchased' | 'cancelled' | 'restored' | 'notFound';

const NOTICES: Partial<Record<Outcome, Notice>> = {
  cancelled: {
    tone: 'info',
    title: 'Purchase cancelled',
    message: 'You weren’t charged.',
  },
  notFound: {
    tone: 'warning',
    title: 'No purchase found',
    message: 'Check that you’re signed in to the store account that bought it.',
  },
};

export function useUnlockActions() {
  const [buyUnlock, { isLoading: isBuying }] = useBuyUnlockMutation();
  const [restoreUnlock, { isLoading: isRestoring }] =
    useRestoreUnlockMutation();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [failure, setFailure] = useState<Notice | null>(null);

  async function runRequest(
    request: Promise<Outcome>,
    errorTitle: string,
  ): Promise<void> {
    setOutcome(null);
    setFailure(null);
    try {
      setOutcome(await request);
    } catch (error) {
      const message = getErrorText(error);
      setFailure({ tone: 'danger', title: errorTitle, message });
    }
  }

  return {
    outcome,
    notice: failure ?? (outcome && NOTICES[outcome]),
    isBuying,
    isRestoring,
    buy: () =>
      runRequest(buyUnlock().unwrap(), 'The purchase didn’t go through'),
    restore: () =>
      runRequest(restoreUnlock().unwrap(), 'Couldn’t restore your purchase'),
  };
}
