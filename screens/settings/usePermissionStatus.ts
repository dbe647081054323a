import { useGetPermissionStatusQuery } from '../../store/coreApi';
import type {
  Permission,
  PermissionStatus,
} from '../../models/services/coreServices';

/** `undefined` while loading. After a failed read, the permission can still be requested. */
export function usePermissionStatus(
  permission: Permission,
): PermissionStatus | undefined {
  // Unlike `isError`, `error` persists through the refetch that a newly mounted row starts.
  const { data, error } = useGetPermissionStatusQuery(permission);
  return data ?? (error ? 'undetermined' : undefined);
}
