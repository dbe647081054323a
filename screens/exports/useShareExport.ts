import { useShareExportMutation } from '../../store/transferApi';
import { useProgress } from '../transfer/useProgress';

import type { ExportFormat } from '../../data/exports/exportFormats';
import type { ExportScope } from '../../data/exports/types';

export const EXPORT_ERROR = { errorTitle: 'Couldn’t export' };

/** `progress` is `null` unless a file is being written. */
export function useShareExport() {
  const [share] = useShareExportMutation();
  const { progress, trackProgress } = useProgress<{ format: ExportFormat }>();

  return {
    // The task lasts until the share sheet closes.
    progress: progress && progress.percent < 100 ? progress : null,
    shareExport: (format: ExportFormat, scope: ExportScope) =>
      trackProgress({ format }, onProgress =>
        share({ format, scope, onProgress }).unwrap(),
      ),
  };
}
