/** Receives the completed share of a task, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** About one frame. Each yield can itself wait for a frame, so a shorter slice wastes time. */
const SLICE_MS = 16;

/** Maps the progress of one stage onto the part from `start` to `end` of the whole. */
export function scaleProgress(
  onProgress: OnProgress | undefined,
  start: number,
  end: number,
): OnProgress {
  return fraction => onProgress?.(start + fraction * (end - start));
}

/** Lets pending renders and touches run. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => {
    setTimeout(resolve);
  });
}

/** Like `map`, but reports progress and yields to the event loop after each `SLICE_MS`. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartMs = performance.now();
  for (const item of items) {
    results.push(mapItem(item));
    const isLast = results.length === items.length;
    if (!isLast && performance.now() - sliceStartMs >= SLICE_MS) {
      onProgress?.(results.length / items.length);
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
  }
  onProgress?.(1);
  return results;
}
