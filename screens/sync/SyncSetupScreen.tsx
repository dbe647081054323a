import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import Section from '../../components/Section';
import StepScreen from '../../components/StepScreen';
import { useTurnOnSyncMutation } from '../../store/syncApi';
import { useServerAddressForm } from './useServerAddressForm';

export default function SyncSetupScreen() {
  const [turnOnSync] = useTurnOnSyncMutation();
  const { fieldProps, isSubmitting, submit } = useServerAddressForm(address =>
    turnOnSync(address).unwrap(),
  );

  return (
    <StepScreen
      title="Where is your server?"
      message="Enter the address of your Straight Time server, or of one run by someone you trust."
      footer={
        <Button
          label="Start syncing"
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Section footnote="Your records, receipts and invoices are copied there, and whoever runs it can read them. If another device already syncs, go back and use its pairing code instead.">
        <Card>
          <TextField {...fieldProps} />
        </Card>
      </Section>
    </StepScreen>
  );
}
