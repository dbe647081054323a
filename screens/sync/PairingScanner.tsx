import { StyleSheet, useWindowDimensions, View } from 'react-native';
import PermissionNotice from '../../components/PermissionNotice';
import { useServices } from '../../context/useServices';
import { useRequestPermissionMutation } from '../../store/coreApi';
import { radius, size } from '../../styles/metrics';
import { scannerStyle } from '../../styles/sync';
import { usePermissionStatus } from '../settings/usePermissionStatus';
import type { QrScannerProps } from '../../models/services/syncServices';

const styles = StyleSheet.create({
  camera: {
    maxHeight: scannerStyle.maximumHeight,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: scannerStyle.background,
  },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: {
    height: '75%',
    aspectRatio: 1,
    borderWidth: size.outline,
    borderRadius: radius.sheet,
    borderColor: scannerStyle.frame,
  },
});

export default function PairingScanner({ onScan }: QrScannerProps) {
  const { QrScanner, permissions } = useServices();
  const status = usePermissionStatus('camera');
  const [requestPermission] = useRequestPermissionMutation();
  const height =
    useWindowDimensions().height * scannerStyle.windowHeightFraction;

  if (status === 'undetermined') {
    return (
      <PermissionNotice
        icon="camera"
        title="Scan with the camera"
        message="It only reads the code. You can paste the code instead."
        action={{
          label: 'Use the camera',
          onPress: () => requestPermission('camera'),
        }}
      />
    );
  }
  if (status === 'denied') {
    return (
      <PermissionNotice
        icon="camera-off"
        title="The camera is turned off"
        message="Allow it in your device’s settings, or paste the code below."
        action={{
          label: 'Open settings',
          onPress: permissions.openSystemSettings,
        }}
      />
    );
  }
  return (
    <View style={[styles.camera, { height }]}>
      {status === 'granted' && <QrScanner onScan={onScan} />}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={styles.frame} />
      </View>
    </View>
  );
}
