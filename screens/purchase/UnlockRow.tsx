import { useNavigation } from '@react-navigation/native';

import { formatCount } from '../../data/format/text';
import { useGetPurchaseStatusQuery } from '../../store/purchaseApi';
import SettingsLinkRow from '../settings/SettingsLinkRow';

import type { PurchaseStatus } from '../../data/purchase/freePeriod';

const STATE_LABELS = {
  notForSale: 'Not for sale',
  unlocked: 'Unlocked',
  locked: 'Free period ended',
};

function describeStatus(status: PurchaseStatus): string {
  return status.state === 'free'
    ? `${formatCount(status.remainingDays, 'day')} left`
    : STATE_LABELS[status.state];
}

export default function UnlockRow() {
  const navigation = useNavigation();
  const { data: status } = useGetPurchaseStatusQuery();

  return (
    <SettingsLinkRow
      icon="unlock"
      color="orange"
      title="One-time unlock"
      detail={status && describeStatus(status)}
      onPress={() => navigation.navigate('Unlock')}
    />
  );
}
