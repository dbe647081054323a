import type { Context } from './context';
import type {
  Permission,
  PermissionStatus,
} from '../models/services/coreServices';

/** The name under which `database.changes` reports that a permission may have changed. */
export const PERMISSIONS = 'permissions';

export async function requestPermission(
  { database, services }: Context,
  permission: Permission,
): Promise<PermissionStatus> {
  const status = await services.permissions.request(permission);
  database.changes.emit([PERMISSIONS]);
  return status;
}
