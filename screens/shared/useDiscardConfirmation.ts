import { useServices } from '../../context/useServices';
import { DISCARD_CHANGES } from './useDiscardGuard';

/** For a form that is not a route. Returns `onClose`, preceded by a confirmation while `isDirty`. */
export function useDiscardConfirmation(
  isDirty: boolean,
  onClose: () => void,
): () => void {
  const { dialogs } = useServices();

  async function confirmAndClose(): Promise<void> {
    if (!isDirty || (await dialogs.confirm(DISCARD_CHANGES))) {
      onClose();
    }
  }

  return () => {
    confirmAndClose();
  };
}
