import { createFakePurchases } from './createFakePurchases';

import type { FakePurchases } from './createFakePurchases';
import type { PickedDocument } from '../../../models/services/transferServices';
import type { FakeEnvironment } from '../core/createFakeCoreServices';

export function createFakeTransferServices({ core, host }: FakeEnvironment) {
  return {
    purchases: createFakePurchases() as FakePurchases | null,
    pickDocument: async (): Promise<PickedDocument | null> => {
      const file = await host.pickFile('*/*');
      if (!file) {
        return null;
      }
      const uri = core.files.getUri('cache', `picked-${core.createId()}`);
      await core.files.write(uri, file.bytes);
      return { uri, name: file.name };
    },
  };
}
