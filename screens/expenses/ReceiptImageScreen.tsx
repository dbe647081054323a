import type { ReactElement } from 'react';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useServices } from '../../context/useServices';
import { useGetMediaDataUriQuery } from '../../store/coreApi';
import { useAction } from '../shared/useAction';
import ZoomablePhoto from './ZoomablePhoto';
import type { ScreenProps } from '../../models/routes/routes';

export default function ReceiptImageScreen({
  route,
}: ScreenProps<'ReceiptImage'>): ReactElement {
  const { imageMediaId } = route.params;
  const { files, shareFile } = useServices();
  const { data: uri } = useGetMediaDataUriQuery(imageMediaId);
  const { run } = useAction();

  const handleShare = () =>
    run(() => shareFile(files.getUri('media', imageMediaId), 'image/jpeg'));

  return (
    <Screen
      variant="modal"
      body="fixed"
      title="Receipt"
      cancelLabel="Close"
      actions={
        uri ? [{ label: 'Share', icon: 'share', onPress: handleShare }] : []
      }
    >
      {uri === null && (
        <EmptyState
          icon="download-cloud"
          tone="neutral"
          title="This photo isn’t here yet"
          message="It arrives when the device that took it has synced."
        />
      )}
      {!!uri && <ZoomablePhoto uri={uri} accessibilityLabel="Receipt photo" />}
    </Screen>
  );
}
