import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import StepScreen from '../../components/StepScreen';
import Text from '../../components/Text';
import { useServices } from '../../context/useServices';
import {
  useGetPairingCodeQuery,
  useGetSyncStatusQuery,
} from '../../store/syncApi';
import { radius, spacing } from '../../styles/metrics';
import { qrCodeColors } from '../../styles/sync';
import QueryView from '../shared/QueryView';
import { useAction } from '../shared/useAction';
import PairingSuccess from './PairingSuccess';
import QrCode from './QrCode';

const styles = StyleSheet.create({
  qrCode: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: qrCodeColors.background,
  },
});

export default function SyncCodeScreen() {
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const { run } = useAction();
  const codeQuery = useGetPairingCodeQuery();
  // The Sync screen, which opens this one, has already loaded the status.
  const deviceCount = useGetSyncStatusQuery().data?.deviceCount ?? Infinity;
  const [initialDeviceCount] = useState(deviceCount);

  const handleCopy = (code: string) =>
    run(() => clipboard.setText(code), { successMessage: 'Code copied' });

  if (deviceCount > initialDeviceCount) {
    return <PairingSuccess onDone={() => navigation.goBack()} />;
  }
  return (
    <StepScreen
      title="Pair another device"
      message="On that device, choose “I already use Straight Time”, or open Settings, Sync. Then scan this code."
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <QueryView query={codeQuery}>
        {code => (
          <>
            <Card isPadded>
              <View
                accessible
                role="img"
                aria-label="Pairing QR code"
                style={styles.qrCode}
              >
                <QrCode text={code} />
              </View>
              <Text variant="caption" color="muted" align="center" selectable>
                {code}
              </Text>
              <Button
                label="Copy code"
                icon="copy"
                variant="secondary"
                isCompact
                onPress={() => handleCopy(code)}
              />
            </Card>
            <Banner
              tone="warning"
              icon="lock"
              title="Treat it like a password."
              message="Anyone with this code can read and change your records."
            />
          </>
        )}
      </QueryView>
    </StepScreen>
  );
}
