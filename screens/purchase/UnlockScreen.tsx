import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CompletionState from '../../components/CompletionState';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useGetPurchaseStatusQuery } from '../../store/purchaseApi';
import QueryView from '../shared/QueryView';
import UnlockOffer from './UnlockOffer';
import { useUnlockActions } from './useUnlockActions';

import type { PurchaseStatus } from '../../data/purchase/freePeriod';
import type { ScreenProps } from '../../models/routes/routes';

const SCREEN = {
  variant: 'modal',
  title: 'One-time unlock',
  cancelLabel: 'Close',
} as const;

export default function UnlockScreen({ navigation }: ScreenProps<'Unlock'>) {
  const query = useGetPurchaseStatusQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const { outcome, notice, isBuying, isRestoring, buy, restore } =
    useUnlockActions();
  const doneAction = { label: 'Done', onPress: () => navigation.goBack() };

  const footer = (
    <>
      <Button
        label="Unlock Straight Time"
        isLoading={isBuying}
        isDisabled={isRestoring}
        onPress={buy}
      />
      <Button
        label="Restore purchase"
        variant="plain"
        isLoading={isRestoring}
        isDisabled={isBuying}
        onPress={restore}
      />
    </>
  );

  const renderStatus = (status: PurchaseStatus) => {
    switch (status.state) {
      case 'notForSale':
        return (
          <Screen {...SCREEN}>
            <EmptyState
              icon="unlock"
              title="Not for sale"
              message="This copy of Straight Time has nothing to buy. Every feature works, and it never locks."
              action={doneAction}
            />
          </Screen>
        );
      case 'unlocked':
        return (
          <Screen {...SCREEN}>
            <CompletionState
              title={
                outcome === 'restored'
                  ? 'Purchase restored'
                  : 'Unlocked for good'
              }
              message="Thank you. Straight Time is yours, with nothing more to pay."
              action={doneAction}
            />
          </Screen>
        );
      case 'free':
      case 'locked':
        return (
          <Screen {...SCREEN} footer={footer}>
            {notice && <Banner {...notice} />}
            <UnlockOffer
              remainingDays={status.state === 'free' ? status.remainingDays : 0}
            />
          </Screen>
        );
    }
  };

  return (
    <QueryView query={query} screen={SCREEN}>
      {renderStatus}
    </QueryView>
  );
}
