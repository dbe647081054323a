import { Linking } from 'react-native';
import { createLinks } from './createLinks';

jest.mock('expo-notifications', () => ({
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

function startLinks(launchUrl: string | null) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const links = createLinks();
  const openUrl = (url: string) => addEventListener.mock.lastCall?.[1]({ url });
  return { links, openUrl };
}

test('prefers a URL that arrived with no screen to the launch URL of the process', async () => {
  const { links, openUrl } = startLinks('straighttime://clock-in');

  openUrl('straighttime://shift');

  expect(await links.getInitialUrl()).toBe('straighttime://shift');
});

test('returns a URL that arrived with no screen only once', async () => {
  const { links, openUrl } = startLinks(null);
  openUrl('straighttime://shift');
  await links.getInitialUrl();

  expect(await links.getInitialUrl()).toBeNull();
});

test('passes a URL to its subscriber without keeping it', async () => {
  const { links, openUrl } = startLinks(null);
  const listener = jest.fn();
  links.subscribe(listener);

  openUrl('straighttime://shift');

  expect(listener.mock.calls).toEqual([['straighttime://shift']]);
  expect(await links.getInitialUrl()).toBeNull();
});
