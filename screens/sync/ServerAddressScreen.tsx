import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {
  useGetSyncStatusQuery,
  useSaveServerAddressMutation,
} from '../../store/syncApi';
import { useServerAddressForm } from './useServerAddressForm';

export default function ServerAddressScreen() {
  const { data: status } = useGetSyncStatusQuery();
  const [saveServerAddress] = useSaveServerAddressMutation();
  const { fieldProps, isSubmitting, submit } = useServerAddressForm(address =>
    saveServerAddress(address).unwrap(),
  );

  return (
    <Screen
      variant="modal"
      title="Your server"
      footer={<Button label="Save" isLoading={isSubmitting} onPress={submit} />}
    >
      <Section
        footnote={
          status?.phase === 'off'
            ? 'The Straight Time server that you run. It supplies new per diem rates. Your records go there only if you turn on sync.'
            : 'Your records are sent to the new address right away. Change it on each of your devices.'
        }
      >
        <Card>
          <TextField {...fieldProps} />
        </Card>
      </Section>
    </Screen>
  );
}
