import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppMark from '../../components/AppMark';
import Button from '../../components/Button';
import Glyph from '../../components/Glyph';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useServices } from '../../context/useServices';
import { spacing } from '../../styles/metrics';

const BENEFITS = [
  {
    glyph: { icon: 'clock', color: 'blue' },
    title: 'Overtime adds itself up',
    message: 'Day rates and short turnarounds too.',
  },
  {
    glyph: { icon: 'file-text', color: 'purple' },
    title: 'Invoice before you leave',
    message: 'Receipts, mileage and per diem included.',
  },
  {
    glyph: { icon: 'shield', color: 'green' },
    title: 'Yours alone',
    message: 'No account, no ads. Works without signal.',
  },
] as const;

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xxl * 2,
  },
});

export default function WelcomeScreen() {
  const navigation = useNavigation();
  const { dialogs } = useServices();

  const handleReturningUser = async () => {
    const routeName = await dialogs.choose({
      title: 'Bring your records to this device',
      actions: [
        { value: 'SyncPairing', label: 'Pair with my other device' },
        { value: 'Restore', label: 'Restore from a backup' },
      ] as const,
    });
    if (routeName) {
      navigation.navigate(routeName);
    }
  };

  return (
    <Screen
      variant="plain"
      surface="card"
      footer={
        <Stack gap="xs">
          <Button
            label="Get started"
            onPress={() => navigation.navigate('OnboardingCurrency')}
          />
          <Button
            variant="plain"
            label="I already use Straight Time"
            onPress={handleReturningUser}
          />
        </Stack>
      }
    >
      <View style={styles.content}>
        <AppMark />
        <Stack gap="sm">
          <Text role="heading" variant="display">
            {'Know what\ntoday pays.'}
          </Text>
          <Text color="muted">
            Straight Time keeps time and writes invoices for people paid by the
            hour or the day.
          </Text>
        </Stack>
        <Stack gap="lg">
          {BENEFITS.map(({ glyph, title, message }) => (
            <Stack key={title} direction="row">
              <Glyph {...glyph} />
              <Stack gap="none" isFlexible>
                <Text variant="label">{title}</Text>
                <Text variant="secondary" color="muted">
                  {message}
                </Text>
              </Stack>
            </Stack>
          ))}
        </Stack>
      </View>
    </Screen>
  );
}
