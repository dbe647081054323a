import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import type { ReceiptCameraProps } from '../../models/services/expenseServices';

export default function ReceiptCamera({
  ref,
  isTorchOn,
  onReady,
  onError,
}: ReceiptCameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      if (!cameraRef.current) {
        throw new Error('takePhoto needs a mounted CameraView');
      }
      const { uri } = await cameraRef.current.takePictureAsync();
      return uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
