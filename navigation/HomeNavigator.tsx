import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import { useSettings } from '../context/useSettings';
import { useTheme } from '../context/useTheme';
import ReceiptsScreen from '../screens/expenses/ReceiptsScreen';
import FinancesScreen from '../screens/finances/FinancesScreen';
import InvoicesScreen from '../screens/invoices/InvoicesScreen';
import WelcomeScreen from '../screens/onboarding/WelcomeScreen';
import ProjectsScreen from '../screens/projects/ProjectsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { useGetSyncStatusQuery } from '../store/syncApi';
import { getTabOptions } from '../styles/navigation';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabRoutes } from '../models/routes/routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  Projects: 'clock',
  Receipts: 'camera',
  Invoices: 'file-text',
  Finances: 'bar-chart-2',
  Settings: 'settings',
} as const;

const SYNC_ERROR_OPTIONS = {
  tabBarBadge: '!',
  tabBarAccessibilityLabel: 'Settings tab, not synced',
};

export default function HomeNavigator() {
  const { isOnboarded } = useSettings();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const { hasSyncError } = useGetSyncStatusQuery(undefined, {
    selectFromResult: ({ data }) => ({ hasSyncError: data?.phase === 'error' }),
  });

  if (!isOnboarded) {
    return <WelcomeScreen />;
  }
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => ({
        ...getTabOptions(theme, insets, width),
        headerShown: false,
        tabBarAccessibilityLabel: `${route.name} tab`,
        tabBarIcon: ({ color, size }) => (
          <Icon name={TAB_ICONS[route.name]} color={color} size={size} />
        ),
      })}
    >
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Receipts" component={ReceiptsScreen} />
      <Tab.Screen name="Invoices" component={InvoicesScreen} />
      <Tab.Screen name="Finances" component={FinancesScreen} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={hasSyncError ? SYNC_ERROR_OPTIONS : undefined}
      />
    </Tab.Navigator>
  );
}
