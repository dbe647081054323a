import type { TransferServices } from '../../models/services/transferServices';

export function createTransferServices(): TransferServices {
  return {};
}
