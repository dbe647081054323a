import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../../context/useServices';
import type { ConfirmationRequest } from '../../models/services/uiServices';

export const DISCARD_CHANGES: ConfirmationRequest = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Requires a confirmation to remove the screen while `isDirty`. The returned
 * `leave` skips the confirmation and calls `navigate`, which defaults to `goBack`.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingRef.current || (await dialogs.confirm(DISCARD_CHANGES))) {
      navigation.dispatch(data.action);
    }
  });

  const leave = (navigate: () => void = () => navigation.goBack()) => {
    isLeavingRef.current = true;
    navigate();
  };

  return { leave };
}
