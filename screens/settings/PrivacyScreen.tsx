import Card from '../../components/Card';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useServices } from '../../context/useServices';

const PLATFORM_TEXTS = {
  ios: {
    receipts: 'Neither your photo nor its text is sent anywhere to be read.',
    mapProvider: 'Apple',
  },
  android: {
    receipts:
      'Google’s text reader may send Google usage statistics, but never your photo or its text.',
    mapProvider: 'Google',
  },
};

export default function PrivacyScreen() {
  const { receipts, mapProvider } = PLATFORM_TEXTS[useServices().platform];

  return (
    <Screen variant="pushed" title="Privacy">
      <Card>
        <Row
          glyph={{ icon: 'shield', color: 'green' }}
          title="We collect nothing"
          subtitle="There is no account, no advertising and no analytics of ours."
        />
        <Row
          glyph={{ icon: 'smartphone', color: 'blue' }}
          title="Your records stay here"
          subtitle="They leave this device only when you send, share or back them up, or turn on sync with your own server."
        />
        <Row
          glyph={{ icon: 'camera', color: 'purple' }}
          title="Receipts are read on this device"
          subtitle={receipts}
        />
        <Row
          glyph={{ icon: 'map', color: 'orange' }}
          title={`Maps come from ${mapProvider}`}
          subtitle={`Opening a map tells ${mapProvider} which area you’re looking at.`}
        />
      </Card>
    </Screen>
  );
}
