import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import type { NavigationContainerRef } from '@react-navigation/native';
import type { Ref } from 'react';
import { useServices } from '../context/useServices';
import { useTheme } from '../context/useTheme';
import SettingsProvider from '../screens/startup/SettingsProvider';
import { getNavigationTheme } from '../styles/navigation';
import { createLinking } from './createLinking';
import { expenseScreens } from './expenseScreens';
import { financeScreens } from './financeScreens';
import HomeNavigator from './HomeNavigator';
import { invoiceScreens } from './invoiceScreens';
import { payScreens } from './payScreens';
import { projectScreens } from './projectScreens';
import { renderScreenLayout } from './renderScreenLayout';
import { Stack } from './stack';
import { syncScreens } from './syncScreens';
import { systemScreens } from './systemScreens';
import { timeScreens } from './timeScreens';
import { transferScreens } from './transferScreens';

export type NavigationRef = Ref<
  NavigationContainerRef<ReactNavigation.RootParamList>
>;

export default function RootNavigator({ ref }: { ref?: NavigationRef }) {
  const services = useServices();
  const theme = useTheme();
  const linking = useMemo(() => createLinking(services), [services]);

  return (
    <SettingsProvider>
      <NavigationContainer
        ref={ref}
        linking={linking}
        theme={getNavigationTheme(theme)}
      >
        <Stack.Navigator
          screenLayout={renderScreenLayout}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen name="Home" component={HomeNavigator} />
          {projectScreens}
          {timeScreens}
          {payScreens}
          {invoiceScreens}
          {expenseScreens}
          {financeScreens}
          {syncScreens}
          {systemScreens}
          {transferScreens}
        </Stack.Navigator>
      </NavigationContainer>
    </SettingsProvider>
  );
}
