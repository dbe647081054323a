import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import ActionRow from '../../components/ActionRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import StepScreen from '../../components/StepScreen';
import { useServices } from '../../context/useServices';
import { useSettings } from '../../context/useSettings';
import { getErrorText } from '../../data/errors/getErrorText';
import { createPairingSchema } from '../../data/sync/pairingCode';
import { formatServerAddress } from '../../data/sync/serverAddress';
import { usePairDeviceMutation } from '../../store/syncApi';
import PairingScanner from './PairingScanner';

type Props = { onPaired: () => void };

export default function PairingForm({ onPaired }: Props) {
  const { clipboard, dialogs, haptics, isDevelopmentBuild } = useServices();
  const { isOnboarded } = useSettings();
  const [pairDevice] = usePairDeviceMutation();
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(createPairingSchema(isDevelopmentBuild)),
    defaultValues: { code: '' },
  });
  // The camera reports a code on every frame that shows it.
  const lastScanRef = useRef('');

  const submit = handleSubmit(async ({ code }) => {
    const isConfirmed =
      !isOnboarded ||
      (await dialogs.confirm({
        title: `Pair through ${formatServerAddress(code.address)}?`,
        message:
          'The records on this device are sent there and merged with your other device’s. Its settings replace the ones here.',
        confirmLabel: 'Merge and pair',
      }));
    if (isConfirmed) {
      try {
        await pairDevice(code).unwrap();
        haptics.play('success');
        onPaired();
      } catch (error) {
        setError('code', { message: getErrorText(error) });
      }
    }
  });

  const submitText = (text: string) => {
    setValue('code', text);
    return submit();
  };

  const handleScan = (text: string) => {
    if (text !== lastScanRef.current && !formState.isSubmitting) {
      lastScanRef.current = text;
      submitText(text);
    }
  };

  return (
    <StepScreen
      title="Scan the code"
      message="On your other device, open Settings, Sync, Pair another device."
      footer={
        <Button
          label="Pair"
          isLoading={formState.isSubmitting}
          onPress={() => submit()}
        />
      }
    >
      <PairingScanner onScan={handleScan} />
      <Card>
        <TextField
          control={control}
          name="code"
          label="Pairing code"
          kind="code"
          placeholder="Or paste it here"
        />
        <ActionRow
          label="Paste code"
          icon="clipboard"
          isDisabled={formState.isSubmitting}
          onPress={() => clipboard.getText().then(submitText)}
        />
      </Card>
    </StepScreen>
  );
}
