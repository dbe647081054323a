import ExpenseEditScreen from '../screens/expenses/ExpenseEditScreen';
import ReceiptImageScreen from '../screens/expenses/ReceiptImageScreen';
import ReceiptScanScreen from '../screens/expenses/ReceiptScanScreen';
import MileageRatesScreen from '../screens/mileage/MileageRatesScreen';
import TripEditScreen from '../screens/mileage/TripEditScreen';
import TripRecordingScreen from '../screens/mileage/TripRecordingScreen';
import PerDiemRatesScreen from '../screens/perDiem/PerDiemRatesScreen';
import { MODAL, Stack } from './stack';

export const expenseScreens = (
  <>
    <Stack.Screen name="TripRecording" component={TripRecordingScreen} />
    <Stack.Screen name="MileageRates" component={MileageRatesScreen} />
    <Stack.Screen name="PerDiemRates" component={PerDiemRatesScreen} />
    <Stack.Group screenOptions={MODAL}>
      <Stack.Screen name="ReceiptScan" component={ReceiptScanScreen} />
      <Stack.Screen name="ExpenseEdit" component={ExpenseEditScreen} />
      <Stack.Screen name="TripEdit" component={TripEditScreen} />
    </Stack.Group>
    <Stack.Screen
      name="ReceiptImage"
      component={ReceiptImageScreen}
      // The drag that dismisses an iOS sheet would compete with moving the photo.
      options={{ presentation: 'fullScreenModal' }}
    />
  </>
);
