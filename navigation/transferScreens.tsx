import BackupScreen from '../screens/backup/BackupScreen';
import RestoreScreen from '../screens/backup/RestoreScreen';
import ExportScreen from '../screens/exports/ExportScreen';
import XeroExportScreen from '../screens/exports/XeroExportScreen';
import ImportScreen from '../screens/imports/ImportScreen';
import UnlockScreen from '../screens/purchase/UnlockScreen';
import { MODAL, Stack } from './stack';

export const transferScreens = (
  <>
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="Restore" component={RestoreScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="XeroExport" component={XeroExportScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Unlock" component={UnlockScreen} options={MODAL} />
  </>
);
