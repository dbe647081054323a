import ProfitabilityScreen from '../screens/finances/ProfitabilityScreen';
import ProjectProfitScreen from '../screens/finances/ProjectProfitScreen';
import ProjectMapScreen from '../screens/map/ProjectMapScreen';
import TaxEstimateScreen from '../screens/tax/TaxEstimateScreen';
import TaxRatesScreen from '../screens/tax/TaxRatesScreen';
import TaxRecordEditScreen from '../screens/tax/TaxRecordEditScreen';
import TaxRecordsScreen from '../screens/tax/TaxRecordsScreen';
import { MODAL, Stack } from './stack';

export const financeScreens = (
  <>
    <Stack.Screen name="Profitability" component={ProfitabilityScreen} />
    <Stack.Screen name="ProjectProfit" component={ProjectProfitScreen} />
    <Stack.Screen name="ProjectMap" component={ProjectMapScreen} />
    <Stack.Screen name="TaxEstimate" component={TaxEstimateScreen} />
    <Stack.Screen name="TaxRates" component={TaxRatesScreen} options={MODAL} />
    <Stack.Screen name="TaxRecords" component={TaxRecordsScreen} />
    <Stack.Screen
      name="TaxRecordEdit"
      component={TaxRecordEditScreen}
      options={MODAL}
    />
  </>
);
