import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import { useServices } from '../../../context/useServices';
import { formatPairingCode } from '../../../data/sync/pairingCode';
import { DEMO_SYNC_CREDENTIALS } from '../../demo/demoSyncCredentials';
import type { QrScannerProps } from '../../../models/services/syncServices';

const styles = StyleSheet.create({
  camera: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

/** Scans the clipboard's text, or the demo pairing code when it is empty. */
export default function FakeQrScanner({ onScan }: QrScannerProps) {
  const { clipboard } = useServices();
  const handleScan = async () =>
    onScan(
      (await clipboard.getText()) || formatPairingCode(DEMO_SYNC_CREDENTIALS),
    );

  return (
    <View style={styles.camera}>
      <Button label="Simulate a scan" isCompact onPress={handleScan} />
    </View>
  );
}
