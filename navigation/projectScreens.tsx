import ClientEditScreen from '../screens/clients/ClientEditScreen';
import ClientsScreen from '../screens/clients/ClientsScreen';
import FlatItemEditScreen from '../screens/flatItems/FlatItemEditScreen';
import FlatItemsScreen from '../screens/flatItems/FlatItemsScreen';
import GroupsScreen from '../screens/groups/GroupsScreen';
import CurrencyStepScreen from '../screens/onboarding/CurrencyStepScreen';
import FilingStatusStepScreen from '../screens/onboarding/FilingStatusStepScreen';
import PayRulesStepScreen from '../screens/onboarding/PayRulesStepScreen';
import PermissionsStepScreen from '../screens/onboarding/PermissionsStepScreen';
import RoundingStepScreen from '../screens/onboarding/RoundingStepScreen';
import ArchivedProjectsScreen from '../screens/projects/ArchivedProjectsScreen';
import DefaultPayRulesScreen from '../screens/settings/DefaultPayRulesScreen';
import PermissionsScreen from '../screens/settings/PermissionsScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import { MODAL, Stack } from './stack';

export const projectScreens = (
  <>
    <Stack.Screen name="OnboardingCurrency" component={CurrencyStepScreen} />
    <Stack.Screen name="OnboardingRounding" component={RoundingStepScreen} />
    <Stack.Screen name="OnboardingPayRules" component={PayRulesStepScreen} />
    <Stack.Screen
      name="OnboardingFilingStatus"
      component={FilingStatusStepScreen}
    />
    <Stack.Screen
      name="OnboardingPermissions"
      component={PermissionsStepScreen}
    />
    <Stack.Screen name="ArchivedProjects" component={ArchivedProjectsScreen} />
    <Stack.Screen name="Clients" component={ClientsScreen} />
    <Stack.Screen
      name="ClientEdit"
      component={ClientEditScreen}
      options={MODAL}
    />
    <Stack.Screen name="Groups" component={GroupsScreen} />
    <Stack.Screen name="FlatItems" component={FlatItemsScreen} />
    <Stack.Screen
      name="FlatItemEdit"
      component={FlatItemEditScreen}
      options={MODAL}
    />
    <Stack.Screen
      name="DefaultPayRules"
      component={DefaultPayRulesScreen}
      options={MODAL}
    />
    <Stack.Screen name="Permissions" component={PermissionsScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);
