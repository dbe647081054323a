import type { SystemServices } from '../../models/services/systemServices';

export function createSystemServices(): SystemServices {
  return {};
}
