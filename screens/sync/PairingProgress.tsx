import { StackActions, useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import CompletionState from '../../components/CompletionState';
import Screen from '../../components/Screen';
import StepScreen from '../../components/StepScreen';
import { useGetSyncStatusQuery } from '../../store/syncApi';
import SyncStatusCard from './SyncStatusCard';

export default function PairingProgress() {
  const navigation = useNavigation();
  const { data: status } = useGetSyncStatusQuery();

  const handleDone = () =>
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Projects' }));

  if (status?.phase === 'synced') {
    return (
      <Screen
        variant="plain"
        footer={<Button label="Done" onPress={handleDone} />}
      >
        <CompletionState
          title="Your devices are paired"
          message="What you change on one now appears on the other."
        />
      </Screen>
    );
  }
  return (
    <StepScreen
      title="Getting your records"
      message="This continues while you use the app."
      footer={
        <Button label="Continue" variant="secondary" onPress={handleDone} />
      }
    >
      {status && status.phase !== 'off' && <SyncStatusCard status={status} />}
    </StepScreen>
  );
}
