import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import type { OnProgress } from '../../utils/progress';

export type Work = {
  title: string;
  message: string;
  /** Shown once progress reaches 1, while the transaction runs. */
  finalMessage?: string;
};

type CommonStep =
  | ({ name: 'working'; percent: number } & Work)
  | { name: 'failed'; title: string; error: unknown; onRetry?: () => void };

type Steps<Step> = {
  /** `undefined` on the flow's first screen. */
  step: Step | CommonStep | undefined;
  push: (step: Step) => void;
  reset: () => void;
  /** Shows progress, and then the step that `task` returns or its error. */
  runTask: (
    options: Work & { errorTitle: string; isRetryable?: boolean },
    task: (onProgress: OnProgress) => Promise<Step>,
  ) => Promise<void>;
};

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/**
 * The steps of a flow within one route. Going back returns to the previous
 * step, does nothing during a task, and leaves the route from a `done` step.
 */
export function useSteps<Step extends { name: string }>(): Steps<Step> {
  const navigation = useNavigation();
  const [history, setHistory] = useState<(Step | CommonStep)[]>([]);
  const [work, setWork] = useState<CommonStep | null>(null);
  // State updates too late to stop a second tap in the same frame.
  const isWorkingRef = useRef(false);
  const step = work ?? history.at(-1);
  const push = (next: Step | CommonStep) =>
    setHistory(steps => [...steps, next]);
  const goBack = () => setHistory(steps => steps.slice(0, -1));

  usePreventRemove(step !== undefined && step.name !== 'done', ({ data }) => {
    if (work) {
      return;
    }
    if (BACK_ACTIONS.includes(data.action.type)) {
      goBack();
    } else {
      navigation.dispatch(data.action);
    }
  });

  const runTask: Steps<Step>['runTask'] = async (options, task) => {
    const { errorTitle, isRetryable, ...texts } = options;
    if (isWorkingRef.current) {
      return;
    }
    isWorkingRef.current = true;
    let shownPercent = -1;
    const showProgress = (fraction: number) => {
      const percent = Math.floor(fraction * 100);
      if (percent !== shownPercent) {
        shownPercent = percent;
        setWork({ name: 'working', percent, ...texts });
      }
    };
    showProgress(0);
    try {
      push(await task(showProgress));
    } catch (error) {
      const retry = () => {
        goBack();
        runTask(options, task);
      };
      const onRetry = isRetryable ? retry : undefined;
      push({ name: 'failed', title: errorTitle, error, onRetry });
    }
    isWorkingRef.current = false;
    setWork(null);
  };

  return { step, push, reset: () => setHistory([]), runTask };
}
