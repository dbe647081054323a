import ReplacedEditsScreen from '../screens/sync/ReplacedEditsScreen';
import ServerAddressScreen from '../screens/sync/ServerAddressScreen';
import SyncCodeScreen from '../screens/sync/SyncCodeScreen';
import SyncConflictsScreen from '../screens/sync/SyncConflictsScreen';
import SyncPairingScreen from '../screens/sync/SyncPairingScreen';
import SyncScreen from '../screens/sync/SyncScreen';
import SyncSetupScreen from '../screens/sync/SyncSetupScreen';
import { MODAL, Stack } from './stack';

export const syncScreens = (
  <>
    <Stack.Screen name="Sync" component={SyncScreen} />
    <Stack.Screen name="SyncSetup" component={SyncSetupScreen} />
    <Stack.Screen name="SyncPairing" component={SyncPairingScreen} />
    <Stack.Screen name="SyncCode" component={SyncCodeScreen} />
    <Stack.Screen name="SyncConflicts" component={SyncConflictsScreen} />
    <Stack.Screen name="ReplacedEdits" component={ReplacedEditsScreen} />
    <Stack.Screen
      name="ServerAddress"
      component={ServerAddressScreen}
      options={MODAL}
    />
  </>
);
