import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { formatCount } from '../../data/format/text';
import { formatServerAddress } from '../../data/sync/serverAddress';
import { isFinalFailure } from '../../data/sync/syncStatus';
import { useGetDeviceSettingsQuery } from '../../store/coreApi';
import type { SyncStatus } from '../../data/sync/syncStatus';

type Props = { status: SyncStatus };

export default function SyncDevicesSection({ status }: Props) {
  const navigation = useNavigation();
  const { data: deviceSettings } = useGetDeviceSettingsQuery();

  if (isFinalFailure(status.failure)) {
    return null;
  }
  return (
    <Section title="Devices">
      <Card>
        <Row
          glyph={{ icon: 'tablet', color: 'blue', shape: 'square' }}
          title="Pair another device"
          subtitle={`${formatCount(status.deviceCount, 'device')} so far`}
          hasChevron
          onPress={() => navigation.navigate('SyncCode')}
        />
        <Row
          glyph={{ icon: 'server', color: 'gray', shape: 'square' }}
          title="Server"
          subtitle={formatServerAddress(deviceSettings?.serverAddress ?? '')}
          hasChevron
          onPress={() => navigation.navigate('ServerAddress')}
        />
      </Card>
    </Section>
  );
}
