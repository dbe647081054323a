import { useEffect, useState } from 'react';

import { useServices } from '../../context/useServices';
import { useAction } from '../shared/useAction';

import type { PickedDocument } from '../../models/services/transferServices';

/** Returns a function that opens the picker. Its copy of the file is removed with the screen. */
export function useDocumentPicker(
  onPick: (document: PickedDocument) => void,
): () => void {
  const { pickDocument, files } = useServices();
  const { run } = useAction();
  const [copyUri, setCopyUri] = useState<string | null>(null);

  useEffect(
    () => () => {
      if (copyUri) {
        files.remove(copyUri);
      }
    },
    [files, copyUri],
  );

  return () => {
    run(pickDocument, {
      errorTitle: 'Couldn’t open that file',
      onSuccess: document => {
        if (document) {
          setCopyUri(document.uri);
          onPick(document);
        }
      },
    });
  };
}
