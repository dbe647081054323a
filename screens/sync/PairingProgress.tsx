import { StackActions, useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import StepScreen from '../../components/StepScreen';
import { useGetSyncStatusQuery } from '../../store/syncApi';
import PairingSuccess from './PairingSuccess';
import SyncStatusCard from './SyncStatusCard';

export default function PairingProgress() {
  const navigation = useNavigation();
  const { data: status } = useGetSyncStatusQuery();

  const handleDone = () =>
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Projects' }));

  if (status?.phase === 'synced') {
    return <PairingSuccess onDone={handleDone} />;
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
