import { useState } from 'react';

import type { OnProgress } from '../../utils/progress';

export type Task<Result> = (onProgress: OnProgress) => Promise<Result>;

/** `progress` is `null` unless a task runs. It renders once for each whole percent. */
export function useProgress<Details extends object>() {
  const [progress, setProgress] = useState<
    (Details & { percent: number }) | null
  >(null);

  async function trackProgress<Result>(
    details: Details,
    task: Task<Result>,
  ): Promise<Result> {
    let shownPercent = 0;
    setProgress({ ...details, percent: 0 });
    try {
      return await task(fraction => {
        const percent = Math.floor(fraction * 100);
        if (percent !== shownPercent) {
          shownPercent = percent;
          setProgress({ ...details, percent });
        }
      });
    } finally {
      setProgress(null);
    }
  }

  return { progress, trackProgress };
}
