import { NavigationContext } from '@react-navigation/native';
import { use, useRef, useState } from 'react';
import { showToast } from '../../components/showToast';
import { useServices } from '../../context/useServices';
import { toFailure } from '../../data/errors/AppError';
import { getErrorText } from '../../data/errors/getErrorText';

type ActionOptions<Result> = {
  successMessage?: string;
  /** Adds Undo to the success toast. */
  undo?: (result: Result) => Promise<unknown>;
  errorTitle?: string;
  onSuccess?: (result: Result) => void;
};

/** Runs one user action at a time and reports its outcome. */
export function useAction() {
  const { dialogs } = useServices();
  const navigation = use(NavigationContext);
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late to stop a second tap in the same frame.
  const isRunningRef = useRef(false);

  // An alert, because a toast would be hidden behind a sheet on Android.
  const showError = async (title: string, error: unknown) => {
    const text = { title, message: getErrorText(error) };
    if (!navigation || toFailure(error).code !== 'purchaseRequired') {
      await dialogs.alert(text);
      return;
    }
    const isAccepted = await dialogs.confirm({
      ...text,
      confirmLabel: 'See the unlock',
      cancelLabel: 'Not now',
    });
    if (isAccepted) {
      navigation.navigate('Unlock');
    }
  };

  /** Resolves to whether `action` ran and succeeded. Never rejects. */
  async function run<Result>(
    action: () => Promise<Result>,
    {
      successMessage,
      undo,
      errorTitle = 'That didn’t work',
      onSuccess,
    }: ActionOptions<Result> = {},
  ): Promise<boolean> {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      const result = await action();
      if (successMessage) {
        showToast(
          successMessage,
          undo && {
            label: 'Undo',
            onPress: () =>
              undo(result).catch(error =>
                showError('Couldn’t undo that', error),
              ),
          },
        );
      }
      onSuccess?.(result);
      return true;
    } catch (error) {
      showError(errorTitle, error);
      return false;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
