import { splitIntoChunks } from './collections';

/** Receives the completed share of a task, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

const CHUNK_SIZE = 500;

/** Maps the progress of one stage onto the part from `start` to `end` of the whole. */
export function scaleProgress(
  onProgress: OnProgress | undefined,
  start: number,
  end: number,
): OnProgress {
  return fraction => onProgress?.(start + fraction * (end - start));
}

/** Lets pending renders and touches run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => {
    setTimeout(resolve);
  });
}

/** Like `map`, but reports progress and yields between chunks. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunk of splitIntoChunks(items, CHUNK_SIZE)) {
    results.push(...chunk.map(item => mapItem(item)));
    onProgress?.(results.length / items.length);
    if (results.length < items.length) {
      await yieldToEventLoop();
    }
  }
  return results;
}
