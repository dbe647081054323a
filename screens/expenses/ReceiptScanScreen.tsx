import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useServices } from '../../context/useServices';
import {
  useGetPermissionStatusQuery,
  useRequestPermissionMutation,
} from '../../store/coreApi';
import {
  useAddReceiptImageMutation,
  usePickReceiptImageMutation,
} from '../../store/expensesApi';
import { useAction } from '../shared/useAction';
import Viewfinder from './Viewfinder';
import type { ScreenProps } from '../../models/routes/routes';

export default function ReceiptScanScreen({
  navigation,
  route,
}: ScreenProps<'ReceiptScan'>): ReactElement {
  const projectId = route.params?.projectId;
  const { permissions } = useServices();
  const statusQuery = useGetPermissionStatusQuery('camera');
  const status = statusQuery.data;
  const [requestPermission, request] = useRequestPermissionMutation();
  const [addImage] = useAddReceiptImageMutation();
  const [pickImage] = usePickReceiptImageMutation();
  const { run, isRunning } = useAction();
  const [hasMountFailed, setHasMountFailed] = useState(false);
  const hasCameraFailed = hasMountFailed || statusQuery.isError;

  // Tapping Scan is the moment to ask.
  useEffect(() => {
    requestPermission('camera');
  }, [requestPermission]);

  const reviewImage = (getImageMediaId: () => Promise<string | null>) =>
    run(getImageMediaId, {
      errorTitle: 'Couldn’t use that photo',
      onSuccess: imageMediaId => {
        if (imageMediaId) {
          navigation.replace('ExpenseEdit', { projectId, imageMediaId });
        }
      },
    });
  const handlePick = () => reviewImage(() => pickImage('library').unwrap());
  const handleRetry = () => {
    setHasMountFailed(false);
    statusQuery.refetch();
  };
  const handleType = () => navigation.replace('ExpenseEdit', { projectId });

  const isRefused =
    status === 'denied' ||
    (status === 'undetermined' &&
      request.isSuccess &&
      request.data !== 'granted');
  if (!isRefused && !hasCameraFailed) {
    return (
      <Screen variant="modal" body="fixed" title="Scan receipt">
        <Viewfinder
          isCameraAllowed={status === 'granted'}
          isBusy={isRunning}
          onCapture={takePhoto =>
            reviewImage(async () => addImage(await takePhoto()).unwrap())
          }
          onPick={handlePick}
          onError={() => setHasMountFailed(true)}
        />
      </Screen>
    );
  }

  const allowAction =
    status === 'denied'
      ? { label: 'Open Settings', onPress: permissions.openSystemSettings }
      : { label: 'Allow camera', onPress: () => requestPermission('camera') };
  return (
    <Screen
      variant="modal"
      title="Scan receipt"
      footer={
        <Columns>
          <Button
            variant="secondary"
            label="Choose photo"
            icon="image"
            isLoading={isRunning}
            onPress={handlePick}
          />
          <Button
            variant="secondary"
            label="Type it in"
            icon="edit-2"
            onPress={handleType}
          />
        </Columns>
      }
    >
      <EmptyState
        icon="camera-off"
        tone="neutral"
        title={
          hasCameraFailed ? 'The camera didn’t start' : 'The camera is off'
        }
        message={
          hasCameraFailed
            ? 'Another app may be using it. You can still choose a photo or type the expense in.'
            : 'Allow the camera to scan receipts. You can still choose a photo or type the expense in.'
        }
        action={
          hasCameraFailed
            ? { label: 'Try again', onPress: handleRetry }
            : allowAction
        }
      />
    </Screen>
  );
}
