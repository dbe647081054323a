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

/** Asks only if the user has not answered yet. */
export async function requestUndeterminedPermission(
  context: Context,
  permission: Permission,
): Promise<PermissionStatus> {
  const status = await context.services.permissions.getStatus(permission);
  return status === 'undetermined'
    ? requestPermission(context, permission)
    : status;
}
