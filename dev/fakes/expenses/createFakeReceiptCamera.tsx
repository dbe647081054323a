import { strFromU8 } from 'fflate';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { ComponentType } from 'react';
import type { ReceiptCameraProps } from '../../../models/services/expenseServices';

const styles = StyleSheet.create({ scene: { flex: 1, margin: 48 } });

/** The viewfinder shows the image that `drawScene` returns. */
export function createFakeReceiptCamera(
  drawScene: () => Promise<Uint8Array>,
  takePhoto: () => Promise<string>,
): ComponentType<ReceiptCameraProps> {
  return function FakeReceiptCamera({ ref, onReady }: ReceiptCameraProps) {
    const [uri, setUri] = useState<string | null>(null);
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      drawScene().then(bytes =>
        setUri(`data:image/jpeg;base64,${btoa(strFromU8(bytes, true))}`),
      );
    }, []);
    useEffect(onReady, [onReady]);

    return (
      uri && (
        <Image source={{ uri }} resizeMode="contain" style={styles.scene} />
      )
    );
  };
}
