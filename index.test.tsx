// Evaluates the production entry with the real services and their libraries'
// JavaScript, as a launch with no screen does. The native modules do nothing.
import './test/installNativeModules';
import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry } from 'react-native';
import '.';

// jest-expo otherwise presents itself as Expo Go, which the app never runs in.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
}));

test.each(['projectGeofences', 'tripLocation'])(
  'defines the %s task without mounting a screen',
  taskName => {
    expect(isTaskDefined(taskName)).toBe(true);
  },
);

test('registers the root component', () => {
  expect(AppRegistry.getAppKeys()).toContain('main');
});
