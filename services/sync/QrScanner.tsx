import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { QrScannerProps } from '../../models/services/syncServices';

export default function QrScanner({ onScan }: QrScannerProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
