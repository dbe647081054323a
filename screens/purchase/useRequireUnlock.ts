import { useNavigation } from '@react-navigation/native';

import { useGetPurchaseStatusQuery } from '../../store/purchaseApi';

/** Returns a function that runs `action`, or opens Unlock once the free period has ended. */
export function useRequireUnlock(): (action: () => unknown) => void {
  const navigation = useNavigation();
  const { data: status } = useGetPurchaseStatusQuery();
  return action => {
    if (status?.state === 'locked') {
      navigation.navigate('Unlock');
    } else {
      action();
    }
  };
}
