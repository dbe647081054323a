import type { ReactElement } from 'react';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useServices } from '../../context/useServices';
import { useGetMediaDataUriQuery } from '../../store/coreApi';
import QueryView from '../shared/QueryView';
import { useAction } from '../shared/useAction';
import ZoomablePhoto from './ZoomablePhoto';
import type { ScreenProps } from '../../models/routes/routes';

export default function ReceiptImageScreen({
  route,
}: ScreenProps<'ReceiptImage'>): ReactElement {
  const { imageMediaId } = route.params;
  const { files, shareFile } = useServices();
  const query = useGetMediaDataUriQuery(imageMediaId);
  const uri = query.data;
  const { run } = useAction();

  const handleShare = () =>
    run(() => shareFile(files.getUri('media', imageMediaId), 'image/jpeg'));

  return (
    <Screen
      variant="modal"
      body={uri ? 'fixed' : 'scroll'}
      title="Receipt"
      cancelLabel="Close"
      actions={
        uri ? [{ label: 'Share', icon: 'share', onPress: handleShare }] : []
      }
    >
      {uri === null ? (
        <EmptyState
          icon="download-cloud"
          tone="neutral"
          title="This photo isn’t here yet"
          message="It arrives when the device that took it has synced."
        />
      ) : (
        <QueryView query={query}>
          {photoUri => (
            <ZoomablePhoto uri={photoUri} accessibilityLabel="Receipt photo" />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
