import { useCallback, useEffect, useState } from 'react';
import type { AppStore } from '../../store/createStore';
import type { Emitter } from '../../utils/createEmitter';

export type StartupOptions = {
  loadRuntime: () => Promise<{ store: AppStore }>;
  /** An emitter, because a background task may have started the rebuild. */
  rebuildProgress?: Emitter<number>;
};

type StartupState =
  | { phase: 'opening' }
  | { phase: 'rebuilding'; fraction: number }
  | { phase: 'failed'; detail: string }
  | { phase: 'ready'; store: AppStore };

export function useStartup({ loadRuntime, rebuildProgress }: StartupOptions): {
  state: StartupState;
  retry: () => void;
} {
  const [state, setState] = useState<StartupState>({ phase: 'opening' });

  const start = useCallback(() => {
    loadRuntime().then(
      ({ store }) => setState({ phase: 'ready', store }),
      (error: unknown) => setState({ phase: 'failed', detail: String(error) }),
    );
  }, [loadRuntime]);
  useEffect(start, [start]);
  useEffect(
    () =>
      rebuildProgress?.subscribe(fraction =>
        setState({ phase: 'rebuilding', fraction }),
      ),
    [rebuildProgress],
  );

  return { state, retry: start };
}
