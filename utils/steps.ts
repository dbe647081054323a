/** Synchronous work that can pause. Each step yields the completed fraction, from 0 to 1. */
export type Steps<Result = void> = Generator<number, Result, void>;

/** Runs the remaining steps without a pause. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Runs steps until one ends after `durationMs`, and returns that one. */
export function runStepsFor<Result>(
  steps: Steps<Result>,
  durationMs: number,
): IteratorResult<number, Result> {
  const endMs = performance.now() + durationMs;
  let step = steps.next();
  while (!step.done && performance.now() < endMs) {
    step = steps.next();
  }
  return step;
}

/** Like `forEach`, with one step per item. */
export function* forEachInSteps<Item>(
  items: readonly Item[],
  handleItem: (item: Item) => void,
): Steps {
  let handledCount = 0;
  for (const item of items) {
    handleItem(item);
    handledCount += 1;
    yield handledCount / items.length;
  }
}

/** Maps the progress of `steps` onto the part from `start` to `end` of the whole. */
export function* scaleSteps<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}
