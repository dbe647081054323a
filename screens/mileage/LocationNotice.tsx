import type { ReactElement } from 'react';
import PermissionNotice from '../../components/PermissionNotice';
import { useServices } from '../../context/useServices';
import { useRequestPermissionMutation } from '../../store/coreApi';
import type { PermissionStatus } from '../../models/services/coreServices';

type Props = { status: PermissionStatus };

export default function LocationNotice({ status }: Props): ReactElement {
  const { permissions } = useServices();
  const [requestPermission] = useRequestPermissionMutation();

  return (
    <PermissionNotice
      icon="map-pin"
      title="Location is off"
      message="The miles so far are kept. Allow location to go on measuring."
      action={
        status === 'denied'
          ? { label: 'Open Settings', onPress: permissions.openSystemSettings }
          : {
              label: 'Allow location',
              onPress: () => requestPermission('location'),
            }
      }
    />
  );
}
