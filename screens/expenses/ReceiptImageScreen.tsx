import { useEffect, useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useServices } from '../../context/useServices';
import { useGetMediaDataUriQuery } from '../../store/coreApi';
import { spacing } from '../../styles/metrics';
import { useAction } from '../shared/useAction';
import type { ScreenProps } from '../../models/routes/routes';

const MAXIMUM_ZOOM = 4;

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl },
  image: { width: '100%' },
});

export default function ReceiptImageScreen({
  route,
}: ScreenProps<'ReceiptImage'>): ReactElement {
  const { imageMediaId } = route.params;
  const { files, shareFile, logError } = useServices();
  const { data: uri } = useGetMediaDataUriQuery(imageMediaId);
  const [aspectRatio, setAspectRatio] = useState(1);
  const { run } = useAction();

  useEffect(() => {
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => setAspectRatio(width / height),
        logError,
      );
    }
  }, [uri, logError]);

  const handleShare = () =>
    run(() => shareFile(files.getUri('media', imageMediaId), 'image/jpeg'));

  return (
    <Screen
      variant="modal"
      body="list"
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
      {!!uri && (
        <ScrollView
          maximumZoomScale={MAXIMUM_ZOOM}
          contentContainerStyle={styles.content}
        >
          <Image
            accessible
            accessibilityLabel="Receipt photo"
            source={{ uri }}
            resizeMode="contain"
            style={[styles.image, { aspectRatio }]}
          />
        </ScrollView>
      )}
    </Screen>
  );
}
