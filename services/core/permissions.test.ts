import { getForegroundPermissionsAsync } from 'expo-location';
import type { LocationPermissionResponse } from 'expo-location';
import { permissions } from './permissions';

jest.mock('expo-notifications', () => ({}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: async () => ({
    granted: true,
    canAskAgain: true,
  }),
}));

test.each([
  ['granted', { ios: { accuracy: 'full' } }],
  ['denied', { ios: { accuracy: 'reduced' } }],
  ['granted', { android: { accuracy: 'fine' } }],
  ['denied', { android: { accuracy: 'coarse' } }],
])('reports background location as %s with %j', async (expected, details) => {
  jest
    .mocked(getForegroundPermissionsAsync)
    .mockResolvedValue(details as LocationPermissionResponse);

  expect(await permissions.getStatus('backgroundLocation')).toBe(expected);
});
