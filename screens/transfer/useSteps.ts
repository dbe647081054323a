import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useProgress } from './useProgress';

import type { Task } from './useProgress';

export type Work = { title: string; message: string };

/** Shows the progress screen while `task` runs. */
export type ShowWork = <Result>(
  work: Work,
  task: Task<Result>,
) => Promise<Result>;

type FailedStep = {
  name: 'failed';
  title: string;
  error: unknown;
  onRetry?: () => void;
};
type WorkingStep = Work & { name: 'working'; percent: number };

type Steps<Step> = {
  /** `undefined` on the flow's first screen. */
  step: Step | FailedStep | WorkingStep | undefined;
  push: (step: Step) => void;
  reset: () => void;
  showWork: ShowWork;
  /** Shows progress, and then the step that `task` returns or its error. */
  runTask: (
    options: Work & { errorTitle: string; isRetryable?: boolean },
    task: Task<Step>,
  ) => Promise<void>;
};

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/**
 * The steps of a flow within one route. Going back returns to the previous
 * step, does nothing during a task, and leaves the route from a `done` step.
 */
export function useSteps<Step extends { name: string }>(): Steps<Step> {
  const navigation = useNavigation();
  const { progress, trackProgress } = useProgress<Work>();
  const [history, setHistory] = useState<(Step | FailedStep)[]>([]);
  // State updates too late to stop a second tap in the same frame.
  const isTaskRunningRef = useRef(false);
  const step = progress
    ? { name: 'working' as const, ...progress }
    : history.at(-1);
  const pushStep = (next: Step | FailedStep) =>
    setHistory(steps => [...steps, next]);
  const goBack = () => setHistory(steps => steps.slice(0, -1));

  usePreventRemove(step !== undefined && step.name !== 'done', ({ data }) => {
    if (progress) {
      return;
    }
    if (BACK_ACTIONS.includes(data.action.type)) {
      goBack();
    } else {
      navigation.dispatch(data.action);
    }
  });

  const runTask: Steps<Step>['runTask'] = async (options, task) => {
    const { errorTitle, isRetryable, ...work } = options;
    if (isTaskRunningRef.current) {
      return;
    }
    const retryTask = () => {
      goBack();
      runTask(options, task);
    };
    isTaskRunningRef.current = true;
    await trackProgress(work, async onProgress => {
      try {
        pushStep(await task(onProgress));
      } catch (error) {
        const onRetry = isRetryable ? retryTask : undefined;
        pushStep({ name: 'failed', title: errorTitle, error, onRetry });
      }
    });
    isTaskRunningRef.current = false;
  };

  return {
    step,
    push: pushStep,
    reset: () => setHistory([]),
    showWork: trackProgress,
    runTask,
  };
}
