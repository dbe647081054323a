import { getDocumentAsync } from 'expo-document-picker';

import type { TransferServices } from '../../models/services/transferServices';

export function createTransferServices(): TransferServices {
  return {
    purchases: null,
    pickDocument: async () => {
      // No type filter: file providers disagree on the MIME types of CSV and zip files.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const [asset] = assets ?? [];
      return asset ? { uri: asset.uri, name: asset.name } : null;
    },
  };
}
