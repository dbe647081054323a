import { runStepsFor } from '../../utils/steps';
import { waitInForeground } from '../../utils/waitInForeground';
import type { CoreServices } from '../../models/services/coreServices';
import type { OnProgress } from '../../utils/progress';
import type { Steps } from '../../utils/steps';

/** How long steps run before pending renders and touches get a turn. */
const TIME_SLICE_MS = 50;

type StepScheduler = {
  /** Runs `steps` in time slices, with a pause after each. */
  run: <Result>(
    steps: Steps<Result>,
    onProgress?: OnProgress,
  ) => Promise<Result>;
  /** Runs the rest of the paused steps now. Their outcome goes to the caller of `run`. */
  finishPausedSteps: () => void;
};

export function createStepScheduler(
  appState: CoreServices['appState'],
): StepScheduler {
  let resumePausedSteps: ((durationMs: number) => void) | null = null;
  const finishPausedSteps = () => resumePausedSteps?.(Infinity);

  function run<Result>(steps: Steps<Result>, onProgress?: OnProgress) {
    finishPausedSteps();
    return new Promise<Result>((resolve, reject) => {
      function resume(durationMs: number): void {
        resumePausedSteps = null;
        try {
          const step = runStepsFor(steps, durationMs);
          if (step.done) {
            resolve(step.value);
            return;
          }
          resumePausedSteps = resume;
          waitInForeground(appState, 0).then(() => {
            if (resumePausedSteps === resume) {
              resume(TIME_SLICE_MS);
            }
          }, reject);
          onProgress?.(step.value);
        } catch (error) {
          reject(error);
        }
      }
      resume(TIME_SLICE_MS);
    });
  }

  return { run, finishPausedSteps };
}
